import { mapKeys, omit } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { ALL_TYPES_DEFINITION } from '../../../../test/allTypesForm';
import { createTestServices } from '../../../../test/createTestServices';
import { dumpDatabase } from '../../../../test/dumpDatabase';
import {
  createBackupFile,
  openBackupFile,
  restoreBackupFile,
} from '../../../../test/transferBackup';

const MANIFEST_PATH = 'form-kiosk.json';
const PAGE_PATH = 'responses/form_0.json';
const PASSPHRASE = 'k7mq-2xwd-9hfe-a3tz-pc6n';

async function createBackup(request) {
  const source = await createTestServices();
  const responses = ['first', 'second'].map((id) => ({
    id,
    values: { rating: 4, signature: true },
  }));
  await seedForm(source, { formId: 'form', definition: ALL_TYPES_DEFINITION, responses });
  return createBackupFile(source, request);
}

function editEntries(edit) {
  return (bytes) => zipSync(edit(unzipSync(bytes)));
}

function replaceText(path, pattern, replacement) {
  return editEntries((entries) => ({
    ...entries,
    [path]: strToU8(strFromU8(entries[path]).replaceAll(pattern, replacement)),
  }));
}

function declareLargeManifest(bytes) {
  const copy = Buffer.from(bytes);
  // In the central directory, an entry's uncompressed size starts 22 bytes before its name.
  copy.writeUInt32LE(3_000_000_000, copy.lastIndexOf(MANIFEST_PATH) - 22);
  return copy;
}

function corruptImage(bytes) {
  const copy = Buffer.from(zipSync(unzipSync(bytes), { level: 0 }));
  copy[copy.indexOf('IDAT')] ^= 1;
  return copy;
}

test.each([
  ['a truncated file', 'unreadable_archive', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['an empty file', 'unreadable_archive', () => new Uint8Array()],
  ["another app's ZIP", 'foreign_archive', () => zipSync({ 'manifest.json': strToU8('{}') })],
  [
    'an entry outside the archive',
    'unsafe_path',
    editEntries((entries) => ({ ...entries, '../../data/attachments/a.png': strToU8('a') })),
  ],
  ['an archive past the size limit', 'too_large', declareLargeManifest],
  ['a newer format', 'newer_format', replaceText(MANIFEST_PATH, 'Version":1', 'Version":2')],
  ['an entry with a wrong checksum', 'damaged_content', corruptImage],
  ['a missing page', 'damaged_content', editEntries((entries) => omit(entries, [PAGE_PATH]))],
  [
    'a missing attachment',
    'damaged_content',
    editEntries((entries) => omit(entries, ['attachments/first_signature.png'])),
  ],
  [
    "a response that claims another's attachment",
    'damaged_content',
    replaceText(PAGE_PATH, 'second_signature', 'first_signature'),
  ],
  ['a rating off its scale', 'damaged_content', replaceText(PAGE_PATH, '"value":4', '"value":6')],
])('%s is refused as %s, and nothing changes', async (_description, problem, alterFile) => {
  const target = await createTestServices();
  const expectedRows = dumpDatabase(target.connection);

  const result = await openBackupFile(target, alterFile(await createBackup()));

  expect(result).toEqual({ problem });
  expect(dumpDatabase(target.connection)).toEqual(expectedRows);
  expect(await target.files.listDirectory('/data/attachments')).toEqual([]);
});

test.each([
  ['other content', replaceText(MANIFEST_PATH, 'site rules', 'new terms')],
  ['another form', replaceText(MANIFEST_PATH, '"form"', '"other-form"')],
])('a stored version id with %s is refused', async (_description, alterFile) => {
  const bytes = await createBackup();
  const target = await createTestServices();
  await restoreBackupFile(target, bytes);

  expect(await openBackupFile(target, alterFile(bytes))).toEqual({
    problem: 'conflicting_version',
  });
});

test('too little free space is refused before anything is extracted', async () => {
  const target = await createTestServices();
  target.files.getFreeByteCount = async () => 1_000;

  const result = await openBackupFile(target, await createBackup());

  expect(result.problem).toBe('insufficient_space');
  expect(await target.files.listDirectory('/temporary')).toMatchObject([{ name: 'picked' }]);
});

test.each([
  [undefined, 'passphrase_required'],
  ['k7mq-2xwd-9hfe-a3tz-pc6m', 'wrong_passphrase'],
])('the passphrase %s is refused as %s', async (text, problem) => {
  const bytes = await createBackup({ passphrase: PASSPHRASE });

  expect(await openBackupFile(await createTestServices(), bytes, text)).toEqual({ problem });
});

test.each([
  [PASSPHRASE, ' K7MQ 2XWD 9HFE A3TZ PC6N '],
  ['Spring Summer Autumn 27', 'Spring Summer Autumn 27'],
])('a backup protected with "%s" opens with "%s"', async (passphrase, text) => {
  const bytes = await createBackup({ passphrase });

  const plan = await openBackupFile(await createTestServices(), bytes, text);

  expect(plan.changes).toMatchObject([{ newResponseCount: 2 }]);
});

test('a backup whose extracted directory was zipped again opens', async () => {
  const nestEntries = editEntries((entries) =>
    mapKeys(entries, (_bytes, path) => `backup/${path}`),
  );

  const plan = await openBackupFile(await createTestServices(), nestEntries(await createBackup()));

  expect(plan.changes).toMatchObject([{ newResponseCount: 2 }]);
});
