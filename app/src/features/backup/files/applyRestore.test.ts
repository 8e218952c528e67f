import { getVersionName } from '@form-kiosk/domain';
import { range } from 'es-toolkit';
import { TEST_TIME } from '../../../../../domain/test/builders';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { ALL_TYPES_DEFINITION } from '../../../../test/allTypesForm';
import { createTaskControl } from '../../../../test/createTaskControl';
import { createTestServices } from '../../../../test/createTestServices';
import { dumpDatabase } from '../../../../test/dumpDatabase';
import { listStoredResponses } from '../../../../test/listStoredResponses';
import { readResults } from '../../../../test/readResults';
import {
  createBackupFile,
  openBackupFile,
  restoreBackupFile,
  transferBackup,
} from '../../../../test/transferBackup';
import { listAttachmentPaths } from '../../../database/attachmentPaths';
import { getBackupBacklog } from '../../../database/formBackups';
import { listFormVersions } from '../../../database/formVersions';
import { getKioskSettings } from '../../../database/kioskSettings';
import { updatePreferences } from '../../../database/preferences';
import { listRetentionPolicies, saveRetentionPolicy } from '../../../database/retentionPolicies';
import { deleteResponses } from '../../../storage/deleteResponses';
import { applyRestore } from './applyRestore';

const FORM_SEED = { formId: 'form', definition: ALL_TYPES_DEFINITION };
const SIGNED_RESPONSE = { id: 'response', values: { shortText: 'Ada', signature: true } };
const SIGNATURE_PATH = 'attachments/response_signature.png';

async function createDevice(seed = {}) {
  const services = await createTestServices();
  await seedForm(services, { ...FORM_SEED, responses: [SIGNED_RESPONSE], ...seed });
  return services;
}

test('restoring twice adds nothing', async () => {
  const bytes = await createBackupFile(await createDevice());
  const target = await createTestServices();
  await restoreBackupFile(target, bytes);
  const expectedRows = dumpDatabase(target.connection);

  await restoreBackupFile(target, bytes);

  expect(dumpDatabase(target.connection)).toEqual(expectedRows);
  expect(await target.files.listDirectory('/data/attachments')).toHaveLength(1);
});

test('a response deleted since the backup returns', async () => {
  const services = await createDevice();
  const expectedResults = await readResults(services);
  const bytes = await createBackupFile(services);
  await deleteResponses(services, ['response']);

  await restoreBackupFile(services, bytes);

  expect(await readResults(services)).toEqual(expectedResults);
});

test('a stored response is not changed by one with the same id', async () => {
  const source = await createDevice({
    responses: [{ id: 'response', values: { shortText: 'Eve' } }],
  });
  const target = await createDevice();

  await transferBackup(source, target);

  expect(await listStoredResponses(target)).toMatchObject([{ values: SIGNED_RESPONSE.values }]);
});

test('a restored answer that names a stored attachment neither overwrites nor owns it', async () => {
  const source = await createDevice({ responses: [{ ...SIGNED_RESPONSE, id: 'incoming' }] });
  await source.files.writeFile(`/data/${SIGNATURE_PATH}`, 'replacement', 'utf8');
  source.connection.sqliteDatabase.exec(
    `update answers set attachment_path = '${SIGNATURE_PATH}' where question_id = 'signature'`,
  );
  const target = await createDevice();
  const expectedImage = await target.files.readFile(`/data/${SIGNATURE_PATH}`, 'base64');

  await transferBackup(source, target);
  await deleteResponses(target, ['incoming']);

  expect(await target.files.readFile(`/data/${SIGNATURE_PATH}`, 'base64')).toBe(expectedImage);
});

test('a shared form arrives with its kiosk settings and logo', async () => {
  const source = await createDevice({
    settings: { themeName: 'rose', logoPath: 'attachments/logo.png' },
  });
  await source.files.writeFile('/data/attachments/logo.png', 'logo', 'utf8');
  const target = await createTestServices();

  await transferBackup(source, target, { kind: 'shared_form' });

  const { themeName, logoPath } = await getKioskSettings(target.database, 'form');
  expect(themeName).toBe('rose');
  expect(await target.files.readFile(`/data/${logoPath}`, 'utf8')).toBe('logo');
});

test('a stored form keeps its kiosk settings', async () => {
  const target = await createDevice({ settings: { themeName: 'harbor' } });

  await transferBackup(await createDevice({ settings: { themeName: 'rose' } }), target);

  expect(await getKioskSettings(target.database, 'form')).toMatchObject({ themeName: 'harbor' });
});

test('two versions with the same number both survive and are named by device', async () => {
  const first = await createDevice();
  const second = await createTestServices();
  await transferBackup(first, second);
  await updatePreferences(first.database, { deviceName: 'Lobby' });
  await updatePreferences(second.database, { deviceName: 'Stand' });
  await seedForm(first, { ...FORM_SEED, updatedAt: TEST_TIME + 2 });
  await seedForm(second, { ...FORM_SEED, updatedAt: TEST_TIME + 1 });

  await transferBackup(second, first);

  const versions = await listFormVersions(first.database, 'form');
  expect(versions.map((version) => getVersionName(version, versions))).toEqual([
    '1',
    '2 (Stand)',
    '2 (Lobby)',
  ]);
});

test('a restore does not turn retention on', async () => {
  const source = await createDevice();
  await saveRetentionPolicy(source.database, {
    formId: 'form',
    retentionDays: 7,
    lastRunAt: TEST_TIME,
  });
  const target = await createTestServices();

  await transferBackup(source, target);

  expect(await listRetentionPolicies(target.database)).toEqual([]);
});

test('the responses of a newly restored form count as backed up', async () => {
  const target = await createTestServices();

  await transferBackup(await createDevice(), target);

  expect(await getBackupBacklog(target.database)).toMatchObject({ responseCount: 0 });
});

describe.each([
  ['Cancel', (_target, controller) => controller.abort()],
  [
    'a failed commit',
    ({ connection }) => (connection.shouldFail = (statement) => statement === 'commit'),
  ],
  [
    'the loss of the extracted images',
    ({ files }) => files.deletePath('/temporary/picked-contents/attachments'),
  ],
])('after the first of two pages, %s', (_description, interrupt) => {
  const FIRST_PAGE_SIZE = 133;

  async function interruptRestore() {
    const responses = range(150).map((index) => ({
      submittedAt: TEST_TIME + index,
      values: { nps: index % 11, signature: index % 14 === 0 ? true : undefined },
    }));
    const source = await createDevice({ responses });
    const target = await createTestServices();
    const plan = await openBackupFile(target, await createBackupFile(source));
    const controller = new AbortController();
    const control = createTaskControl({
      signal: controller.signal,
      onProgress: () => interrupt(target, controller),
    });
    await expect(applyRestore(target, plan, control)).rejects.toBeDefined();
    target.connection.shouldFail = () => false;
    return { source, target };
  }

  test('leaves rows, counters and files consistent', async () => {
    const { target } = await interruptRestore();

    const [{ summary }] = await readResults(target);
    const files = await target.files.listDirectory('/data/attachments');
    expect(await listStoredResponses(target)).toHaveLength(FIRST_PAGE_SIZE);
    expect(summary.responseCount).toBe(FIRST_PAGE_SIZE);
    expect(files.map(({ name }) => `attachments/${name}`).sort()).toEqual(
      (await listAttachmentPaths(target.database)).sort(),
    );
  });

  test('does not prevent a repeated restore from completing', async () => {
    const { source, target } = await interruptRestore();

    await transferBackup(source, target);

    expect(await readResults(target)).toEqual(await readResults(source));
  });
});
