import { MILLISECONDS_PER_DAY } from '@form-kiosk/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDefinition, buildQuestion, TEST_TIME } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { openBackupFile } from '../../../test/transferBackup';
import { getPreferences } from '../../database/preferences';

const GENERATED_PASSPHRASE = /^(\w{4}-){4}\w{4}$/;
const OLD_RESPONSE = { submittedAt: TEST_TIME - 8 * MILLISECONDS_PER_DAY, values: { name: 'Ada' } };

async function renderFormsList(options = {}) {
  const services = await createTestServices();
  await seedForm(services, { definition: buildDefinition(), responses: [OLD_RESPONSE] });
  await seedForm(services, { definition: buildDefinition({ title: 'Survey' }) });
  return renderApp({ services, ...options });
}

async function openBackupScreen(options) {
  const app = await renderFormsList(options);
  await pressControl('Back up now');
  return app;
}

async function startBackup() {
  await pressControl('Create backup');
  await pressControl('I’ve saved it');
}

async function listSharedChanges({ sharedFiles }, passphrase) {
  await screen.findByText(/^(Backup created|Form shared)$/);
  const plan = await openBackupFile(await createTestServices(), sharedFiles[0].bytes, passphrase);
  return (
    plan.problem ?? plan.changes.map((change) => [change.form.title, change.responseCount]).sort()
  );
}

test('a backup is encrypted by default', async () => {
  const { services } = await openBackupScreen();

  await startBackup();

  expect(await listSharedChanges(services)).toBe('passphrase_required');
});

test('the suggested passphrase opens a backup of every form', async () => {
  const { services } = await openBackupScreen();
  const passphrase = (await screen.findByText(GENERATED_PASSPHRASE)).props.children;

  await startBackup();

  expect(await listSharedChanges(services, passphrase)).toEqual([
    ['Survey', 0],
    ['Visitor sign-in', 1],
  ]);
});

test("a form's menu backs up only that form, with the admin's own passphrase", async () => {
  const { services } = await renderFormsList();
  await pressControl('More actions: Visitor sign-in');
  await pressControl('Back up', 'menuitem');
  await pressControl('My own', 'radio');
  await enterText('Your passphrase', 'heron quilt orbit ');

  await startBackup();

  expect(await listSharedChanges(services, 'heron quilt orbit')).toEqual([['Visitor sign-in', 1]]);
});

test('a short passphrase shows an error', async () => {
  await openBackupScreen();
  await pressControl('My own', 'radio');
  await enterText('Your passphrase', 'heron');

  await pressControl('Create backup');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 12 characters.');
});

test.each([
  ['ios', 'ascii-capable'],
  ['android', 'visible-password'],
])('on %s, the passphrase uses the %s keyboard', async (platform, keyboardType) => {
  await openBackupScreen({ platform });

  await pressControl('My own', 'radio');

  expect(await screen.findByLabelText('Your passphrase')).toHaveProp('keyboardType', keyboardType);
});

test.each([
  ['Cancel', () => pressControl('Cancel')],
  ['Android Back', (app) => app.pressAndroidBack()],
])('%s stops a backup and deletes its files', async (_description, stopBackup) => {
  const app = await openBackupScreen({ platform: 'android' });
  const { archiver, files } = app.services;
  const isArchiving = new Promise((notifyStart) => {
    archiver.createArchive = ({ signal }) => {
      notifyStart();
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    };
  });
  await pressControl('None', 'radio');
  await pressControl('Create backup');
  await isArchiving;

  await stopBackup(app);

  await waitFor(async () => expect(await files.listDirectory('/temporary/shared')).toEqual([]));
});

test('a failed write shows an error', async () => {
  const { services } = await openBackupScreen();
  services.files.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await startBackup();

  expect(await screen.findByText('Couldn’t create the file')).toBeOnTheScreen();
});

test('a backup reports a missing signature file', async () => {
  const services = await createTestServices();
  await seedForm(services, {
    definition: buildDefinition({ questions: [buildQuestion({ id: 'sign', type: 'signature' })] }),
    responses: ['missing', 'present'].map((id) => ({
      ...OLD_RESPONSE,
      id,
      values: { sign: true },
    })),
  });
  await services.files.deletePath('/data/attachments/missing_sign.png');
  await renderApp({ services });
  await pressControl('Back up now');

  await startBackup();

  expect(await screen.findByText('Backup created without 1 image')).toBeOnTheScreen();
});

test('a cancelled share sheet is not recorded as a backup', async () => {
  const { services } = await openBackupScreen();
  services.shareSheet.shareFile = async () => 'cancelled';

  await startBackup();
  await screen.findByText('Preparing the file…');
  await screen.findByRole('button', { name: 'Create backup' });

  expect(await getPreferences(services.database)).toMatchObject({ lastBackupAt: null });
});

test('Share form sends the form without its responses', async () => {
  const { services } = await renderFormsList();
  await pressControl('More actions: Visitor sign-in');
  await pressControl('Share form', 'menuitem');

  await pressControl('Share form');

  expect(await listSharedChanges(services)).toEqual([['Visitor sign-in', 0]]);
});

test('the reminder can be dismissed', async () => {
  await renderFormsList();
  await screen.findByText('This device holds the only copy of 1 response.');

  await pressControl('Dismiss');

  await waitFor(() => expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen());
});

test('Settings shows the time of the last backup', async () => {
  await renderFormsList();
  await pressControl('Settings');
  await pressControl(/Last backup: never/);

  await startBackup();
  await screen.findByText('Backup created');
  await pressControl('Close');

  expect(await screen.findByText('Last backup: just now')).toBeOnTheScreen();
});

test('Settings counts attachments as storage used', async () => {
  const { services } = await renderFormsList();
  await screen.findByText('Survey');
  await services.files.writeBytes('/data/attachments/photo.jpg', new Uint8Array(3_000_000));

  await pressControl('Settings');

  expect(await screen.findByText(/^3\.\d+ MB$/)).toBeOnTheScreen();
});

test.each([
  ['  Stand   2 ', 'Stand 2'],
  ['   ', 'Enter a name, such as Front desk.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
])('saving the device name "%s" shows "%s"', async (text, expectedText) => {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Device name/);
  await enterText('Device name', text);

  await pressControl('Save');

  expect(await screen.findByText(expectedText, { normalizer: String })).toBeOnTheScreen();
});
