import { dragTouch, getCenter } from '../support/dragTouch';
import { expect } from '../support/fixtures';
import { BasePage } from './BasePage';

const SWIPE_DISTANCE = 140;
const SCROLL_DISTANCE = 800;

export class ResponsesPage extends BasePage {
  /** Returns the rendered rows that contain `text`, such as a name, `Complete`, `Partial` or `v1`. */
  getRows(text = '') {
    return this.page.getByTestId('response-row').filter({ hasText: text, visible: true });
  }

  /** The pane beside the list on a tablet, and the pushed screen on a phone. */
  getDetail() {
    return this.page.getByTestId('response-detail').filter({ visible: true });
  }

  /** Returns the row of the detail view that holds the question's label and its answer. */
  getAnswer(questionLabel) {
    return this.getDetail().getByRole('listitem').filter({ hasText: questionLabel });
  }

  async openResponse(text = '') {
    await this.getRows(text).first().tap();
    await this.getDetail().waitFor();
  }

  async searchAnswers(text) {
    await this.getControl('Search answers', 'searchbox').fill(text);
  }

  async swipeRow(text = '') {
    const start = await getCenter(this.getRows(text).first());
    await dragTouch(this.page, [start, { x: start.x - SWIPE_DISTANCE, y: start.y }]);
  }

  /** A swiped row is narrower than a closed one. */
  listRowWidths() {
    return this.getRows().evaluateAll((rows) => rows.map((row) => row.offsetWidth));
  }

  /** Scrolls down until the list has loaded and rendered the row that contains `text`. */
  async scrollToRow(text) {
    await this.getRows().first().hover();
    await expect(async () => {
      await this.page.mouse.wheel(0, SCROLL_DISTANCE);
      expect(await this.getRows(text).count()).toBe(1);
    }).toPass({ intervals: [100] });
  }

  async openExport() {
    await this.tapControl('Export');
  }
}
