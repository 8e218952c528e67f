import { screen, waitFor } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { buildDefinition, TEST_TIME } from '../../../../domain/test/builders';
import { seedForm } from '../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../test/createTestServices';
import { listStoredResponses } from '../../../test/listStoredResponses';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { createBackupFile, restoreBackupFile } from '../../../test/transferBackup';
import { saveRetentionPolicy } from '../../database/retentionPolicies';
import { deleteResponses } from '../../storage/deleteResponses';

const PASSPHRASE = 'heron quilt orbit';
const ADD_LABEL = 'Add 1 form and 2 responses';

async function createBackup(request) {
  const source = await createTestServices();
  const responses = [
    { id: 'old', submittedAt: Date.parse('2026-01-01'), values: { name: 'Ada' } },
    { id: 'recent', values: { name: 'Bruno' } },
  ];
  await seedForm(source, { formId: 'form', definition: buildDefinition(), responses });
  return createBackupFile(source, request);
}

/** Without `existingServices`, the app is a fresh install. */
async function pickFile(bytes, existingServices) {
  const { services } = await renderApp({ services: existingServices });
  services.pickers.pickDocument = async () => {
    await services.files.writeBytes('/temporary/document', Uint8Array.from(bytes));
    return { path: '/temporary/document', name: 'backup.zip' };
  };
  await pressControl('Settings');
  await pressControl(/^Restore from a file/);
  await pressControl('Choose a file');
  return services;
}

async function submitPassphrase(text) {
  await enterText('Passphrase', text);
  await pressControl('Open file');
}

test('a fresh install restores an encrypted backup', async () => {
  const services = await pickFile(await createBackup({ passphrase: PASSPHRASE }));
  await submitPassphrase(PASSPHRASE);

  await pressControl(ADD_LABEL);
  await pressControl('Go to forms');

  expect(
    await screen.findByRole('button', { name: 'More actions: Visitor sign-in' }),
  ).toBeOnTheScreen();
  expect(await listStoredResponses(services)).toHaveLength(2);
});

test('a wrong passphrase shows an error and can be corrected', async () => {
  await pickFile(await createBackup({ passphrase: PASSPHRASE }));
  await submitPassphrase('heron quilt');
  await screen.findByText(/passphrase doesn’t open this file/);

  await submitPassphrase(PASSPHRASE);

  expect(await screen.findByText('Ready to restore')).toBeOnTheScreen();
});

describe('on a device that restored the file before', () => {
  async function pickAgain(changeData) {
    const bytes = await createBackup();
    const services = await createTestServices();
    await restoreBackupFile(services, bytes);
    await changeData?.(services);
    await pickFile(bytes, services);
  }

  test('the review says that nothing is new', async () => {
    await pickAgain();

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });

  test('the review says that a deleted response will return', async () => {
    await pickAgain((services) => deleteResponses(services, ['old']));

    expect(await screen.findByText('1 new response · 1 already here')).toBeOnTheScreen();
    expect(screen.getByText(/deleted since this backup was made will return/)).toBeOnTheScreen();
  });

  test('the review warns of responses that auto-delete will remove again', async () => {
    const policy = { formId: 'form', retentionDays: 30, lastRunAt: TEST_TIME };

    await pickAgain(({ database }) => saveRetentionPolicy(database, policy));

    expect(
      await screen.findByText('Auto-delete will remove 1 restored response'),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['This file is incomplete', strToU8('PK')],
  ['This isn’t a Form Kiosk backup', zipSync({ 'notes.txt': strToU8('') })],
  ['This file isn’t safe to open', zipSync({ '../notes.txt': strToU8('') })],
  [
    'Update the app to open this file',
    zipSync({ 'form-kiosk.json': strToU8('{"formatVersion":2}') }),
  ],
])('a refused file shows "%s"', async (title, bytes) => {
  await pickFile(bytes);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a file past the size limit shows the limit', async () => {
  const services = await createTestServices();
  services.archiver.readEntries = async () => [
    { path: 'form-kiosk.json', uncompressedByteCount: 9e9 },
  ];

  await pickFile([], services);

  expect(await screen.findByText(/up to 8 GB in 250,000 files/)).toBeOnTheScreen();
});

test('too little free space shows how much to free', async () => {
  const services = await createTestServices();
  services.files.getFreeByteCount = async () => 5_000_000;

  await pickFile(await createBackup(), services);

  expect(await screen.findByText(/^Free 15 MB on this device/)).toBeOnTheScreen();
});

test('a failed restore can be continued', async () => {
  const services = await pickFile(await createBackup());
  services.connection.shouldFail = (statement) => statement === 'commit';
  await pressControl(ADD_LABEL);
  await screen.findByText('Couldn’t finish the restore');
  services.connection.shouldFail = () => false;

  await pressControl('Continue restoring');

  await screen.findByText('Restore complete');
  expect(await listStoredResponses(services)).toHaveLength(2);
});

test.each([ADD_LABEL, 'Close'])('"%s" leaves no copy of the file', async (label) => {
  const { files } = await pickFile(await createBackup());
  await screen.findByText('Ready to restore');

  await pressControl(label);

  await waitFor(async () => expect(await files.listDirectory('/temporary')).toEqual([]));
});
