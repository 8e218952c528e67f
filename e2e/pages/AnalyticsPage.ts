import { BasePage } from './BasePage';

export class AnalyticsPage extends BasePage {
  /** `label` is `Total responses`, `Completed`, `Partial` or `Completion rate`. */
  getTotal(label) {
    return this.getControl(new RegExp(`^${label}: `), 'group').getByTestId('total-value');
  }

  /** `title` is a question's label, or a chart's title such as `Responses per day`. */
  getChart(title) {
    return this.getControl(title, 'region');
  }

  /** `key` is the first date of a timeline period, or a score of a 0–10 scale. */
  async tapColumn(key) {
    await this.page.getByTestId(`column-${key}`).tap();
  }

  /** A bar's accessible name is `<label>: <count>, <percentage>`. */
  getBar(chartTitle, label) {
    return this.getChart(chartTitle).getByRole('button', { name: `${label}: ` });
  }
}
