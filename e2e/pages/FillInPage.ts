import { RespondentPage } from './RespondentPage';

/** Staff mode, where every question is on one page. */
export class FillInPage extends RespondentPage {
  getCard(label) {
    return this.page.getByRole('group', { name: label, exact: true }).first();
  }

  getOption(questionLabel, optionLabel) {
    return this.getCard(questionLabel).getByRole('radio', { name: optionLabel, exact: true });
  }

  async addPhoto(questionLabel) {
    const card = this.getCard(questionLabel);
    await card.getByRole('button', { name: 'Open camera' }).tap();
    await card.getByRole('button', { name: 'Take photo' }).tap();
    await card.getByRole('button', { name: 'Retake' }).waitFor();
  }
}
