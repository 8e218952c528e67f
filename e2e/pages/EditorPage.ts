import { escapeRegExp } from 'es-toolkit';
import { dragTouch, getCenter } from '../support/dragTouch';
import { expect } from '../support/fixtures';
import { BasePage } from './BasePage';

/** The Questions segment of the Form screen. Every method works at phone and tablet size. */
export class EditorPage extends BasePage {
  getQuestionRows() {
    return this.page.getByRole('button', { name: /^Question \d+: / });
  }

  getQuestionRow(label) {
    return this.getControl(new RegExp(`^Question \\d+: ${escapeRegExp(label)}$`));
  }

  /** Returns the labels of the rendered rows. Use it with `expect.poll`. */
  listQuestionLabels() {
    return this.getQuestionRows().evaluateAll((rows) =>
      rows.map((row) => row.ariaLabel.replace(/^Question \d+: /, '')),
    );
  }

  /** Returns the options of the open question. Use it with `expect.poll`. */
  listOptionLabels() {
    return this.page
      .getByRole('textbox', { name: /^Option \d+$/ })
      .evaluateAll((inputs) => inputs.map((input) => input.value));
  }

  async setTitle(title) {
    const sheetButton = this.getControl('Title and description');
    await sheetButton.or(this.getControl('Form title', 'textbox')).waitFor();
    const isInSheet = await sheetButton.isVisible();
    if (isInSheet) {
      await sheetButton.tap();
    }
    await this.enterText('Form title', title);
    if (isInSheet) {
      await this.closeSheet();
    }
  }

  async openQuestion(label) {
    await this.getQuestionRow(label).tap();
    await expect(this.getControl('Question', 'textbox')).toHaveValue(label);
  }

  /** Closes the question inspector or another sheet. */
  async closeSheet() {
    await this.tapControl('Close');
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  /** `type` is the displayed name, such as `Single choice`. `section` starts a new section. */
  async addQuestion({ type = 'Short text', label, isRequired = false, options, section }) {
    if (section === undefined) {
      await this.tapControl('Add question');
    } else {
      await this.openNewSectionDialog();
      await this.enterText('Section title', section);
      await this.tapControl('Create section');
    }
    await this.tapControl(type);
    await this.enterText('Question', label);
    if (options !== undefined) {
      await this.enterText('Option 1', options.join('\n'));
    }
    if (isRequired) {
      await this.tapControl('Required', 'switch');
    }
    await this.closeSheet();
  }

  /** On a phone, "Add section" is in the sheet of question types. */
  async openNewSectionDialog() {
    await this.getControl('Add question').waitFor();
    if (await this.getControl('Add section').isHidden()) {
      await this.tapControl('Add question');
    }
    await this.tapControl('Add section');
  }

  async renameQuestion(label, newLabel) {
    await this.openQuestion(label);
    await this.enterText('Question', newLabel);
    await this.closeSheet();
  }

  async dragQuestion(label, targetLabel) {
    await this.dragRow(this.getQuestionRow(label), this.getQuestionRow(targetLabel));
  }

  async dragOption(number, targetNumber) {
    await this.dragRow(
      this.getControl(`Option ${number}`, 'textbox'),
      this.getControl(`Option ${targetNumber}`, 'textbox'),
    );
  }

  /** Drags the handle beside `control` to the height of `target`, with real touch events. */
  async dragRow(control, target) {
    const handle = control.locator('..').getByTestId('drag-handle');
    await handle.tap({ trial: true });
    const start = await getCenter(handle);
    const end = { x: start.x, y: (await getCenter(target)).y };
    // Rows ignore touches from the lift of a row until the end of its drop animation.
    await dragTouch(this.page, [start, end], {
      onTouchStart: () => expect(handle).toHaveCSS('pointer-events', 'none'),
    });
    await expect(handle).not.toHaveCSS('pointer-events', 'none');
  }

  async openLanguages() {
    await this.tapControl(/^Languages/);
  }

  /** Requires the Languages sheet. `language` is its English name. */
  async openTranslation(language) {
    await this.tapControl(new RegExp(`^${language}, `));
    await this.getControl(`${language} translation`, 'heading').waitFor();
  }

  async save() {
    await this.tapControl('Save');
    await this.getControl('Saved').waitFor();
  }

  async publish() {
    await this.tapControl(/^Publish( v\d+)?$/);
    await this.getControl('Published').waitFor();
  }
}
