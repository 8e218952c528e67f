import { dragTouch } from '../support/dragTouch';
import { BasePage } from './BasePage';

/** Points as fractions of the signature pad's width and height. */
const SIGNATURE_STROKE = [
  [0.15, 0.7],
  [0.3, 0.2],
  [0.4, 0.7],
  [0.8, 0.45],
];

/** The pages that a respondent sees, in the kiosk and in Preview. */
export class RespondentPage extends BasePage {
  getQuestion(label) {
    return this.getControl(label, 'heading');
  }

  getError() {
    return this.page.getByRole('alert');
  }

  getThankYou() {
    return this.getControl('Thank you!', 'heading');
  }

  getSignaturePad() {
    return this.getControl('Your signature', 'img');
  }

  async selectLanguage(nativeName) {
    await this.tapControl(nativeName, 'radio');
  }

  async start() {
    await this.tapControl('Tap to start');
  }

  async answerText(label, text) {
    await this.enterText(label, text);
  }

  async selectChoice(label) {
    await this.tapControl(label, 'radio');
  }

  async toggleChoice(label) {
    await this.tapControl(label, 'checkbox');
  }

  /** Selects a star or a number of the 0 to 10 scale. */
  async selectRating(value) {
    await this.tapControl(new RegExp(`^${value}( |$)`), 'radio');
  }

  async enterDigits(digits) {
    for (const digit of digits) {
      await this.tapControl(digit);
    }
  }

  async drawSignature(stroke = SIGNATURE_STROKE) {
    await this.getSignaturePad().scrollIntoViewIfNeeded();
    const box = await this.getSignaturePad().boundingBox();
    const points = stroke.map(([x, y]) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
    await dragTouch(this.page, points);
  }

  async takePhoto() {
    await this.tapControl('Open camera');
    await this.tapControl('Take photo');
    await this.getControl('Retake').waitFor();
  }

  async goNext() {
    await this.tapControl('Next');
  }

  async submit() {
    await this.tapControl('Submit');
  }

  async startNextPerson() {
    await this.tapControl('Next person');
  }
}
