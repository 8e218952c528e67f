import { buildDefinition } from '../../domain/test/builders';
import { AnalyticsPage } from '../pages/AnalyticsPage';
import { FormsPage } from '../pages/FormsPage';
import { ResponsesPage } from '../pages/ResponsesPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';
import { buildExtremeForm } from './buildExtremeForm';

/** Returns `captureScene` options that scroll `locator` to the top at each size. */
function scrollToTop(locator) {
  return { onResize: () => locator.evaluate((element) => element.scrollIntoView()) };
}

test('sample responses', async ({ page }) => {
  const responses = new ResponsesPage(page);
  await openApp(page, { data: 'sample' });
  await new FormsPage(page).openForm('Visitor sign-in', 'Responses');
  await responses.getRows().first().waitFor();
  await captureScene(page, 'responses-list');

  await responses.swipeRow();
  await captureScene(page, 'responses-swiped');

  await responses.searchAnswers('muller example.com');
  await responses.getControl('Clear filters').waitFor();
  await captureScene(page, 'responses-search');

  await responses.searchAnswers('payroll');
  await responses.getText('No matching responses').waitFor();
  await captureScene(page, 'responses-no-match');

  await responses.tapControl('Clear filters');
  await responses.selectOption('Dates', 'Choose dates…');
  await captureScene(page, 'responses-dates');

  await responses.tapControl('Cancel');
  await responses.openResponse('Complete');
  await captureScene(page, 'responses-detail');

  await responses.tapControl('Delete this response');
  await setQueryParameter(page, 'sqlError', '^delete');
  await responses.tapControl('Delete response');
  await captureScene(page, 'responses-delete-error');
});

test('a long deletion of responses', async ({ page }) => {
  const responses = new ResponsesPage(page);
  await openApp(page, { data: 'sample', sqlHang: '^delete from "response_counts"' });
  await new FormsPage(page).openForm('Visitor sign-in', 'Responses');
  await responses.tapControl('More actions');
  await responses.tapControl('Delete all responses', 'menuitem');
  await responses.tapControl('Delete responses');
  await responses.getText('Deleting…').waitFor();
  await captureScene(page, 'responses-delete-progress');
});

test('sample analytics', async ({ page }) => {
  const analytics = new AnalyticsPage(page);
  await openApp(page, { data: 'sample' });
  await new FormsPage(page).openForm('Café feedback', 'Analytics');
  await analytics.selectOption('Dates', 'Last 14 days');
  await captureScene(page, 'analytics-top');
  await captureScene(page, 'analytics-nps', scrollToTop(analytics.getChart(/recommend/)));

  await analytics.getBar('How was your visit today?', '4 stars').tap();
  await new ResponsesPage(page).getRows().first().waitFor();
  await captureScene(page, 'analytics-drill-down');
});

test('every question type, the longest texts and three years of data', async ({ page }) => {
  const analytics = new AnalyticsPage(page);
  const responses = new ResponsesPage(page);
  const form = buildExtremeForm();
  await openApp(page, { forms: [form] });
  await new FormsPage(page).openForm(form.definition.title, 'Analytics');
  await analytics.getChart('Responses per month').waitFor();
  await captureScene(page, 'analytics-long');
  await captureScene(page, 'analytics-options', scrollToTop(analytics.getChart('Branch')));

  await analytics.selectSegment('Responses');
  await responses.getRows().first().waitFor();
  await captureScene(page, 'responses-long');

  await responses.openResponse('Complete');
  await captureScene(page, 'responses-choices', scrollToTop(responses.getAnswer('Date of birth')));
  await captureScene(page, 'responses-consent', scrollToTop(responses.getAnswer('Site rules')));
});

test('empty, single response, loading, failed and locked', async ({ page }) => {
  const forms = new FormsPage(page);
  const definition = buildDefinition({ title: 'Lobby' });
  const emptyForm = { definition: buildDefinition({ title: 'Event check-in' }) };
  await openApp(page, {
    forms: [emptyForm, { definition, responses: [{ values: { name: 'Ada' } }] }],
  });
  await forms.openForm('Event check-in', 'Responses');
  await forms.getText('No responses yet').waitFor();
  await captureScene(page, 'responses-empty');

  await forms.goBack();
  await forms.openForm('Lobby', 'Analytics');
  await forms.getText('Responses per day').waitFor();
  await captureScene(page, 'analytics-single');

  await setQueryParameter(page, 'sqlError', 'from "responses"');
  await forms.selectSegment('Responses');
  await forms.getControl('Try again').waitFor();
  await captureScene(page, 'responses-error');

  await setQueryParameter(page, 'sqlHang', 'question_counts');
  await forms.selectSegment('Analytics');
  await captureScene(page, 'analytics-loading');
});

test('without Pro', async ({ page }) => {
  const forms = new FormsPage(page);
  const form = { definition: buildDefinition(), responses: [{ values: { name: 'Ada' } }] };
  await openApp(page, { pro: 'free', forms: [form] });
  await forms.openForm('Visitor sign-in', 'Analytics');
  await captureScene(page, 'analytics-locked');

  await forms.selectSegment('Responses');
  await captureScene(page, 'responses-locked');
});
