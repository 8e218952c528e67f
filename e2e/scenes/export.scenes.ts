import { buildDefinition, buildQuestion } from '../../domain/test/builders';
import { ExportPage } from '../pages/ExportPage';
import { FormsPage } from '../pages/FormsPage';
import { ResponsesPage } from '../pages/ResponsesPage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';

const RECORD_QUERY_PATTERN = 'group_concat';
const ANSWERED_FORM = { definition: buildDefinition(), responses: [{ values: {} }] };

async function openExport(page, title) {
  await new FormsPage(page).selectFormAction(title, 'Responses');
  await new ResponsesPage(page).openExport();
  return new ExportPage(page);
}

/** The preview stores its files in one IndexedDB database. */
function deletePreviewFile(page, filePath) {
  return page.evaluate(async (path) => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [{ name }] = await indexedDB.databases();
    const database = await waitForResult(indexedDB.open(name));
    await waitForResult(
      database.transaction('files', 'readwrite').objectStore('files').delete(path),
    );
  }, filePath);
}

function captureFileCard(page, sceneName) {
  const note = page.getByText('The file may hold personal details');
  return captureScene(page, sceneName, {
    onResize: () => note.evaluate((element) => element.scrollIntoView()),
  });
}

test('export options, progress and failure', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  const exportPage = await openExport(page, 'Café feedback');
  await exportPage.getExportButton().waitFor();
  await captureScene(page, 'export-csv');

  await exportPage.selectOption('Form', 'Visitor sign-in');
  for (const option of ['Custom', 'ZIP', 'One version']) {
    await exportPage.tapControl(option, 'radio');
  }
  await captureFileCard(page, 'export-zip');

  await exportPage.tapControl('Excel', 'radio');
  await exportPage.getText(/\.xlsx$/).waitFor();
  await setQueryParameter(page, 'sqlError', RECORD_QUERY_PATTERN);
  await exportPage.getExportButton().tap();
  await exportPage.getText('Couldn’t export the file').waitFor();
  await captureScene(page, 'export-failed');

  await setQueryParameter(page, 'sqlError', '');
  await setQueryParameter(page, 'sqlHang', `${RECORD_QUERY_PATTERN}[^]*< \\(`);
  await exportPage.getExportButton().tap();
  await captureScene(page, 'export-progress');
});

test('export with the longest texts, without matches, and with a failing query', async ({
  page,
}) => {
  const longText = 'Quarterly contractor induction and safety declaration '.repeat(6);
  const definition = buildDefinition({
    title: longText.slice(0, 120),
    questions: [buildQuestion({ label: longText.slice(0, 300) })],
  });
  const responses = [
    { submittedAt: Date.parse('2020-01-01'), values: { question: longText.slice(0, 200) } },
  ];
  await openApp(page, { forms: [{ definition, responses }] });
  const exportPage = await openExport(page, definition.title);
  await captureFileCard(page, 'export-long');

  await exportPage.tapControl('Custom', 'radio');
  await captureScene(page, 'export-no-match');

  await setQueryParameter(page, 'sqlError', RECORD_QUERY_PATTERN);
  await exportPage.tapControl('Clear filters');
  await captureScene(page, 'export-error');
});

test('a ZIP export that reports a missing image', async ({ page }) => {
  const definition = buildDefinition({
    questions: [buildQuestion({ id: 'photo', type: 'photo' })],
  });
  const responses = [{ id: 'response', values: { photo: true } }];
  await openApp(page, { forms: [{ definition, responses }] });
  await deletePreviewFile(page, '/data/attachments/response_photo.png');
  const exportPage = await openExport(page, 'Visitor sign-in');
  await exportPage.downloadExport('ZIP');
  await exportPage.getText('Responses exported without 1 image').waitFor();
  await captureScene(page, 'export-missing-image');
});

test('export while loading', async ({ page }) => {
  await openApp(page, { forms: [ANSWERED_FORM], sqlHang: RECORD_QUERY_PATTERN });
  await openExport(page, 'Visitor sign-in');
  await captureScene(page, 'export-loading');
});

test('export after Pro expires', async ({ page }) => {
  await openApp(page, { forms: [ANSWERED_FORM] });
  await openExport(page, 'Visitor sign-in');

  await page.clock.setSystemTime('2099-01-01');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.getByText('Export is part of Pro').waitFor();
  await captureScene(page, 'export-locked');
});
