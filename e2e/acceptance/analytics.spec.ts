import { buildDefinition } from '../../domain/test/builders';
import { AnalyticsPage } from '../pages/AnalyticsPage';
import { FormsPage } from '../pages/FormsPage';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('check 10: 4 complete responses and 1 partial give a completion rate of 80.0%', async ({
  page,
}) => {
  const statuses = ['complete', 'complete', 'complete', 'complete', 'partial'];
  const responses = statuses.map((status) => ({ status, values: { name: 'Ada' } }));
  await openApp(page, { forms: [{ definition: buildDefinition(), responses }] });

  await new FormsPage(page).openForm('Visitor sign-in', 'Analytics');

  await expect(new AnalyticsPage(page).getTotal('Completion rate')).toHaveText('80.0%');
});
