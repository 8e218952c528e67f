import { BasePage } from './BasePage';

export class FormsPage extends BasePage {
  getCard(title) {
    return this.getControl(title, 'group');
  }

  async openForm(title, segment) {
    await this.getCard(title).getByRole('button').first().tap();
    if (segment !== undefined) {
      await this.selectSegment(segment);
    }
  }

  async selectFormAction(title, action) {
    await this.tapControl(`More actions: ${title}`);
    await this.tapControl(action, 'menuitem');
  }

  async openTemplates() {
    await this.tapControl(/^(All t|T)emplates$/);
  }
}
