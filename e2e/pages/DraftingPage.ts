import { BasePage } from './BasePage';

export class DraftingPage extends BasePage {
  getQuestions() {
    return this.getControl('Draft questions', 'list').getByRole('listitem');
  }

  async openFromEmptyList() {
    await this.tapControl('Describe a form');
  }

  async submitPrompt(prompt) {
    await this.enterText('Describe your form', prompt);
    await this.tapControl('Generate');
  }

  async openBuildFromText() {
    await this.tapControl(/^Build from text/);
  }

  async buildForm(text) {
    await this.enterText('Paste your form', text);
    await this.tapControl('Build form');
  }
}
