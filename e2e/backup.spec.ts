import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { buildDefinition, buildQuestion } from '../domain/test/builders';
import { BackupPage } from './pages/BackupPage';
import { ExportPage } from './pages/ExportPage';
import { FormsPage } from './pages/FormsPage';
import { KioskPage } from './pages/KioskPage';
import { ResponsesPage } from './pages/ResponsesPage';
import { RestorePage } from './pages/RestorePage';
import { collectViolations, expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const TITLE = 'Trade show leads';
const DEFINITION = buildDefinition({
  title: TITLE,
  questions: [
    buildQuestion({ id: 'name', label: 'Name' }),
    buildQuestion({ id: 'signature', label: 'Sign here', type: 'signature' }),
  ],
});

/** `strokeEndY` makes each signature different. */
async function collectResponse(page, name, strokeEndY) {
  const kiosk = new KioskPage(page);
  await kiosk.launchWithoutPin();
  await kiosk.answerText('Name', name);
  await kiosk.goNext();
  await kiosk.drawSignature([
    [0.2, 0.5],
    [0.5, 0.3],
    [0.8, strokeEndY],
  ]);
  await kiosk.submit();
  await kiosk.getThankYou().waitFor();
  await kiosk.exitKiosk();
}

/** Adds the shared form to a fresh install, collects one response, and returns the backup. */
async function collectOnNewDevice(browser, sharedForm, name, strokeEndY) {
  const context = await browser.newContext();
  const violations = await collectViolations(context);
  const page = await context.newPage();
  await openApp(page);
  await new RestorePage(page).restoreFiles([sharedForm]);
  await collectResponse(page, name, strokeEndY);
  const backup = await new BackupPage(page).downloadBackup(TITLE);
  await context.close();
  expect(violations).toEqual([]);
  return backup;
}

function readEntries({ bytes }, extension) {
  const entries = unzipSync(bytes, { filter: ({ name }) => name.endsWith(extension) });
  return Object.entries(entries).map(([path, content]) => ({
    path,
    content: Buffer.from(content),
  }));
}

test(
  'three devices share a form, and one export holds every response and signature once',
  { tag: '@tablet' },
  async ({ page, browser }) => {
    await openApp(page, { forms: [{ definition: DEFINITION }] });
    await collectResponse(page, 'Ada', 0.2);
    const sharedForm = await new BackupPage(page).downloadSharedForm(TITLE);
    const backups = [
      await collectOnNewDevice(browser, sharedForm, 'Bruno', 0.5),
      await collectOnNewDevice(browser, sharedForm, 'Cleo', 0.8),
    ];

    await new RestorePage(page).restoreFiles(backups);
    await new FormsPage(page).selectFormAction(TITLE, 'Responses');
    await new ResponsesPage(page).openExport();
    const exportFile = await new ExportPage(page).downloadExport('ZIP');

    const rows = parse(readEntries(exportFile, '.csv')[0].content, { bom: true, columns: true });
    const images = readEntries(exportFile, '.png');
    expect(rows.map((row) => row.Name)).toEqual(['Cleo', 'Bruno', 'Ada']);
    expect(images.map(({ path }) => path.split('_')[1]).sort()).toEqual(
      rows.map((row) => row.response_id).sort(),
    );
    expect(new Set(images.map(({ content }) => content.toString('base64'))).size).toBe(3);
  },
);
