import { buildDefinition } from '../../domain/test/builders';
import { FormsPage } from '../pages/FormsPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';

test('first run and failures', async ({ page }) => {
  const forms = new FormsPage(page);
  await openApp(page);
  await forms.getControl('Start blank').waitFor();
  await captureScene(page, 'forms-empty');

  await openApp(page, { sqlError: 'response_counts' });
  await captureScene(page, 'forms-error');

  await openApp(page, { sqlHang: 'response_counts' });
  await captureScene(page, 'forms-loading');

  await openApp(page, { sqlError: 'user_version' });
  await captureScene(page, 'startup-error');
});

test('sample forms', async ({ page }) => {
  const forms = new FormsPage(page);
  await openApp(page, { data: 'sample' });
  await forms.getCard('Café feedback').waitFor();
  await captureScene(page, 'forms-list');

  // A new column count remounts the cards. Unlike Escape, a backdrop tap draws no focus ring.
  async function reopenMenu() {
    await page.touchscreen.tap(1, 1);
    await forms.tapControl('More actions: Visitor sign-in');
  }
  await captureScene(page, 'forms-menu', { onResize: reopenMenu });

  await reopenMenu();
  await forms.tapControl('Delete', 'menuitem');
  await setQueryParameter(page, 'sqlError', '^delete');
  await forms.tapControl('Delete form');
  await captureScene(page, 'forms-delete-error');

  await forms.tapControl('Cancel');
  await forms.getControl('Search forms', 'searchbox').fill('payroll');
  await captureScene(page, 'forms-no-match');

  await forms.openTemplates();
  await captureScene(page, 'templates');
});

test('longest titles without Pro', async ({ page }) => {
  const definition = buildDefinition({
    title: 'Quarterly contractor induction and safety declaration '.repeat(3).slice(0, 120),
  });
  const forms = ['published', 'draft', 'archived'].map((status) => ({ definition, status }));
  await openApp(page, { pro: 'free', forms });
  await captureScene(page, 'forms-long-locked');
});
