import { readFileSync } from 'node:fs';
import { ALL_TYPES_VALUES } from '../../../../test/allTypesForm';
import { createTestServices } from '../../../../test/createTestServices';
import { listStoredResponses } from '../../../../test/listStoredResponses';
import { restoreBackupFile } from '../../../../test/transferBackup';
import { listAttachmentPaths } from '../../../database/attachmentPaths';
import { listFormSummaries } from '../../../database/formSummaries';
import { readAttachmentDataUri } from '../../../storage/attachments';

// Users keep files of this format, so a failure here needs a fix in the reader, not a new fixture.
const FIXTURE_PATH = `${__dirname}/../../../../test/fixtures/backup-v1.zip`;
const PASSPHRASE = 'k7mq-2xwd-9hfe-a3tz-pc6n';

async function restoreFixture() {
  const services = await createTestServices();
  await restoreBackupFile(services, readFileSync(FIXTURE_PATH), PASSPHRASE);
  return services;
}

test('a version 1 backup restores every form', async () => {
  const { database } = await restoreFixture();

  expect(await listFormSummaries(database, '2027-03-09')).toMatchObject([
    { title: 'Every question type', status: 'published', versionName: '2', themeName: 'harbor' },
    { title: 'Visitor sign-in', status: 'archived', versionName: '1' },
    { title: 'Unpublished', status: 'draft' },
  ]);
});

test('a version 1 backup restores every answer', async () => {
  expect(await listStoredResponses(await restoreFixture())).toEqual([
    { status: 'complete', values: { name: 'Ada' } },
    { status: 'partial', values: { shortText: 'Bruno' } },
    { status: 'complete', values: ALL_TYPES_VALUES },
  ]);
});

test('a version 1 backup restores two signatures, a photo and a logo', async () => {
  const { database, files } = await restoreFixture();

  const paths = await listAttachmentPaths(database);
  const uris = await Promise.all(paths.map((path) => readAttachmentDataUri(files, path)));
  expect(uris).toEqual(Array(4).fill(expect.stringContaining('base64,iVBORw0KGgo')));
});
