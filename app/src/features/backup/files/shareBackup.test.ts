import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { strFromU8, unzipSync } from 'fflate';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { ALL_TYPES_DEFINITION } from '../../../../test/allTypesForm';
import { createTestServices } from '../../../../test/createTestServices';
import { dumpDatabase } from '../../../../test/dumpDatabase';
import { listStoredResponses } from '../../../../test/listStoredResponses';
import { createBackupFile, transferBackup } from '../../../../test/transferBackup';
import { getBackupBacklog } from '../../../database/formBackups';
import { BackupLimitError } from './shareBackup';

const SEED = {
  formId: 'form',
  definition: ALL_TYPES_DEFINITION,
  responses: [{ id: 'response', values: { shortText: 'Ada', signature: true } }],
};

async function createSource(overrides = {}) {
  const services = await createTestServices();
  await seedForm(services, { ...SEED, ...overrides });
  return services;
}

test('a backup holds the manifest, the responses and the attachments', async () => {
  const bytes = await createBackupFile(await createSource());

  expect(Object.keys(unzipSync(bytes)).sort()).toEqual([
    'attachments/response_signature.png',
    'form-kiosk.json',
    'responses/form_0.json',
  ]);
});

test('a shared form holds no response and no signature', async () => {
  const bytes = await createBackupFile(await createSource(), { kind: 'shared_form' });

  expect(Object.keys(unzipSync(bytes))).toEqual(['form-kiosk.json']);
});

test('a passphrase encrypts every entry with AES-256', async () => {
  const aes256Strength = 3;

  const bytes = await createBackupFile(await createSource(), {
    passphrase: 'five unrelated words',
  });

  const entries = await new ZipReader(new Uint8ArrayReader(Uint8Array.from(bytes))).getEntries();
  expect(entries.map((entry) => entry.extraFieldAES.strength)).toEqual(
    Array(3).fill(aes256Strength),
  );
});

test.each(['pin_hash', 'pin_salt', 'recovery_code_hash'])('a backup omits %s', async (column) => {
  const services = await createSource({ pin: '4821' });

  const contents = Object.values(unzipSync(await createBackupFile(services)));

  const [pinRow] = dumpDatabase(services.connection).kiosk_pins;
  expect(contents.map((bytes) => strFromU8(bytes, true)).join()).not.toMatch(pinRow[column]);
});

test('a missing image does not prevent the backup of its response', async () => {
  const source = await createSource();
  const target = await createTestServices();
  await source.files.deletePath('/data/attachments/response_signature.png');

  await transferBackup(source, target);

  expect(await listStoredResponses(target)).toEqual(await listStoredResponses(source));
});

test('a backup that Restore would refuse as too large is not shared', async () => {
  const services = await createSource();
  services.archiver.readEntries = async () => [{ path: 'a.jpg', uncompressedByteCount: 9e9 }];

  await expect(createBackupFile(services)).rejects.toThrow(BackupLimitError);

  expect(services.sharedFiles).toEqual([]);
});

test('a backup of one form leaves the responses of other forms in the backlog', async () => {
  const services = await createSource();
  await seedForm(services, {
    ...SEED,
    formId: 'other',
    responses: [{ values: {} }, { values: {} }],
  });

  await createBackupFile(services, { forms: [{ id: 'form', responseCount: 1 }] });

  expect(await getBackupBacklog(services.database)).toMatchObject({ responseCount: 2 });
});

test('sharing a form does not count as a backup', async () => {
  const services = await createSource();

  await createBackupFile(services, { kind: 'shared_form' });

  expect(await getBackupBacklog(services.database)).toMatchObject({ responseCount: 1 });
});
