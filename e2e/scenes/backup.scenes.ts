import { buildDefinition } from '../../domain/test/builders';
import { BackupPage } from '../pages/BackupPage';
import { RestorePage } from '../pages/RestorePage';
import { captureScene } from '../support/captureScene';
import { test } from '../support/fixtures';
import { openApp, setQueryParameter } from '../support/openApp';

const LONG_TEXT = 'Quarterly contractor induction and safety declaration '.repeat(3);
const LONG_TITLE = LONG_TEXT.slice(0, 120);
const OLD_FORM = {
  definition: buildDefinition({ title: LONG_TITLE }),
  responses: [{ submittedAt: Date.parse('2020-01-01'), values: {} }],
};

function waitForSnackbarExit(screen, message) {
  return screen
    .getText(message)
    .waitFor()
    .then(() => screen.getText(message).waitFor({ state: 'hidden' }));
}

test('settings, backup options, failure and progress', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  const backup = new BackupPage(page);
  await backup.selectFormAction('Café feedback', 'Share form');
  await captureScene(page, 'backup-share-form');

  await backup.tapControl('Close');
  await backup.tapControl('Settings');
  await captureScene(page, 'backup-settings', {
    onResize: () =>
      backup.getControl('Backup', 'heading').evaluate((node) => node.scrollIntoView()),
  });

  await backup.tapControl(/^Back up,/);
  await captureScene(page, 'backup-suggested');
  await backup.tapControl('Create backup');
  await captureScene(page, 'backup-confirm');
  await backup.tapControl('Cancel');

  await backup.tapControl('My own', 'radio');
  await backup.enterText('Your passphrase', 'heron');
  await backup.tapControl('Create backup');
  await captureScene(page, 'backup-own-passphrase');

  await backup.tapControl('None', 'radio');
  await setQueryParameter(page, 'sqlError', 'from "answers"');
  await backup.tapControl('Create backup');
  await backup.getText('Couldn’t create the file').waitFor();
  await captureScene(page, 'backup-failed');

  await setQueryParameter(page, 'sqlError', '');
  await setQueryParameter(page, 'sqlHang', '> \\(\\?');
  await backup.tapControl('Create backup');
  await captureScene(page, 'backup-progress');
});

test('auto-delete, then each step of a restore', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  const backup = new BackupPage(page);
  await backup.selectFormAction('Café feedback', 'Back up');
  await backup.selectOption('What to back up', 'All forms');
  const file = await backup.createBackup();
  await waitForSnackbarExit(backup, 'Backup created');
  await backup.tapControl('Close');

  await backup.selectFormAction('Café feedback', 'Auto-delete');
  await backup.tapControl('7 days', 'radio');
  await captureScene(page, 'backup-retention-off');
  await backup.tapControl('Turn on auto-delete');
  await captureScene(page, 'backup-retention-confirm');
  await backup.tapControl(/^Delete \d+ responses$/);
  await waitForSnackbarExit(backup, 'Auto-delete is on');
  await captureScene(page, 'backup-retention-on');
  await backup.tapControl('Close');

  const restore = new RestorePage(page);
  await restore.openFromFormsList();
  await captureScene(page, 'backup-restore-start');
  await restore.chooseFile({ ...file, bytes: file.bytes.subarray(0, 100) });
  await restore.getText('This file is incomplete').waitFor();
  await captureScene(page, 'backup-restore-refused');
  await restore.openFile({ ...file, passphrase: 'heron quilt orbit' });
  await restore.getText(/doesn’t open this file/).waitFor();
  await captureScene(page, 'backup-restore-passphrase');
  await restore.submitPassphrase(file.passphrase);
  await restore.getText('Ready to restore').waitFor();
  await captureScene(page, 'backup-restore-review');

  await setQueryParameter(page, 'sqlError', '^commit');
  await restore.tapControl(/^Add \d/);
  await restore.getText('Couldn’t finish the restore').waitFor();
  await captureScene(page, 'backup-restore-failed');
  await setQueryParameter(page, 'sqlError', '');
  await restore.tapControl('Continue restoring');
  await restore.getText('Restore complete').waitFor();
  await captureScene(page, 'backup-restore-complete');
});

test('notices and the longest texts', async ({ page }) => {
  await openApp(page, { forms: [OLD_FORM] });
  const backup = new BackupPage(page);
  await backup.nameDevice(LONG_TEXT.slice(0, 40));
  const sharedForm = await backup.downloadSharedForm(LONG_TITLE);
  await backup.selectFormAction(LONG_TITLE, 'Auto-delete');
  await backup.tapControl('Custom', 'radio');
  await backup.enterText('Number of days', '3650');
  await backup.tapControl('Turn on auto-delete');
  await backup.tapControl('Confirm');
  await backup.getText('Auto-delete is on').waitFor();

  await page.clock.setSystemTime('2040-01-01');
  await page.reload();
  await backup.getText('Auto-delete is paused').waitFor();
  await captureScene(page, 'backup-notices');
  await backup.tapControl('Review');
  await captureScene(page, 'backup-retention-paused');
  await backup.tapControl('Close');

  const restore = new RestorePage(page);
  await restore.openFromFormsList();
  await restore.chooseFile(sharedForm);
  await restore.getText('Nothing new').waitFor();
  await captureScene(page, 'backup-restore-nothing-new');
});

test('a backup that reports a missing image', async ({ page }) => {
  const settings = { logoPath: 'attachments/missing.png' };
  await openApp(page, { forms: [{ definition: buildDefinition(), settings }] });
  const backup = new BackupPage(page);
  await backup.selectFormAction('Visitor sign-in', 'Back up');
  await backup.createBackup();
  await backup.getText('Backup created without 1 image').waitFor();
  await captureScene(page, 'backup-missing-image');
});

test('a failed deletion of all data, then a long deletion at its commit', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  const settings = new BackupPage(page);
  await settings.tapControl('Settings');
  await settings.tapControl(/^Delete all data/);
  await settings.enterText('Type DELETE to confirm', 'DELETE');
  await setQueryParameter(page, 'sqlError', '^commit');
  await settings.tapControl('Delete everything');
  await settings.getText(/^Couldn’t delete everything/).waitFor();
  await captureScene(page, 'settings-delete-error');

  await setQueryParameter(page, 'sqlError', '');
  await setQueryParameter(page, 'sqlHang', '^commit');
  await settings.tapControl('Delete everything');
  await settings.getText('Deleting…').waitFor();
  await captureScene(page, 'settings-delete-progress');
});

test('a fresh install', async ({ page }) => {
  await openApp(page);
  const backup = new BackupPage(page);
  await backup.tapControl('Settings');
  await backup.tapControl(/^Device name/);
  await captureScene(page, 'backup-device-name');
  await backup.tapControl('Cancel');
  await backup.tapControl(/^Back up,/);
  await captureScene(page, 'backup-empty');
});

for (const [state, parameterName] of Object.entries({ loading: 'sqlHang', error: 'sqlError' })) {
  test(`the auto-delete count in its ${state} state`, async ({ page }) => {
    await openApp(page, {
      forms: [{ definition: buildDefinition() }],
      [parameterName]: '"submitted_at" < ',
    });
    await new BackupPage(page).selectFormAction('Visitor sign-in', 'Auto-delete');
    await captureScene(page, `backup-retention-${state}`);
  });
}
