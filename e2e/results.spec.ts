import { range, uniq } from 'es-toolkit';
import { buildDefinition, buildQuestion } from '../domain/test/builders';
import { AnalyticsPage } from './pages/AnalyticsPage';
import { FormsPage } from './pages/FormsPage';
import { ResponsesPage } from './pages/ResponsesPage';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const LAST_SUBMISSION_TIME = Date.parse('2026-03-09T18:00:00Z');
const MILLISECONDS_PER_HOUR = 3_600_000;

const definition = buildDefinition({
  questions: [
    buildQuestion({ id: 'name', label: 'Name' }),
    buildQuestion({ id: 'phone', type: 'phone', label: 'Phone' }),
  ],
});

/** Seeds `Visitor 100`, `Visitor 101` and so on, each an hour before the previous one. */
async function openResults(page, responseCount, segment = 'Responses') {
  const responses = range(responseCount).map((index) => ({
    values: { name: `Visitor ${100 + index}`, phone: `415 555 0${100 + index}` },
    submittedAt: LAST_SUBMISSION_TIME - index * MILLISECONDS_PER_HOUR,
    utcOffsetMinutes: 0,
  }));
  await openApp(page, { forms: [{ definition, responses }] });
  await new FormsPage(page).openForm('Visitor sign-in', segment);
  return new ResponsesPage(page);
}

test('a swipe and a confirmation delete a response', async ({ page }) => {
  const responses = await openResults(page, 3);

  await responses.swipeRow('Visitor 101');
  await responses.tapControl('Delete');
  await responses.tapControl('Delete response');

  await expect(responses.getRows()).toHaveText([/Visitor 100/, /Visitor 102/]);
});

test('a search by phone number leads to the response', async ({ page }) => {
  const responses = await openResults(page, 60);

  await responses.searchAnswers('(415) 555-0157');
  await expect(responses.getRows()).toHaveText([/Visitor 157.*415 555 0157/]);
  await responses.openResponse();

  await expect(responses.getAnswer('Phone')).toContainText('415 555 0157');
});

test(
  'scrolling reaches the last page and renders few rows',
  { tag: '@phone' },
  async ({ page }) => {
    const responses = await openResults(page, 100);

    await responses.scrollToRow('Visitor 199');

    expect(await responses.getRows().count()).toBeLessThan(50);
  },
);

test('a recycled row does not inherit a swipe', { tag: '@phone' }, async ({ page }) => {
  const responses = await openResults(page, 60);
  await responses.swipeRow('Visitor 101');
  await responses.getControl('Delete').waitFor();

  await responses.scrollToRow('Visitor 159');

  await expect.poll(async () => uniq(await responses.listRowWidths())).toHaveLength(1);
});

test('a column of the timeline opens the responses of its day', async ({ page }) => {
  const responses = await openResults(page, 21, 'Analytics');

  await new AnalyticsPage(page).tapColumn('2026-03-08');

  await expect(responses.getRows()).toHaveText([/Visitor 119/, /Visitor 120/]);
});
