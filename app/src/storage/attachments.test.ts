import { createFakeFileSystem } from '../../dev/fakes/createFakeFileSystem';
import { seedForm } from '../../dev/sampleData/seedForm';
import { ALL_TYPES_DEFINITION } from '../../test/allTypesForm';
import { createTestServices } from '../../test/createTestServices';
import { findResponse } from '../database/responses';
import { readAttachmentDataUri } from './attachments';

async function readSignature({ database, files }) {
  const { answers } = await findResponse(database, 'response');
  return readAttachmentDataUri(files, answers[0].attachmentPath);
}

test('a signature still loads after the data directory moves', async () => {
  const store = new Map();
  const services = await createTestServices({ files: createFakeFileSystem(store) });
  const responses = [{ id: 'response', values: { signature: true } }];
  await seedForm(services, { definition: ALL_TYPES_DEFINITION, responses });

  const movedStore = new Map(
    [...store].map(([path, node]) => [path.replace(/^\/data/, '/moved'), node]),
  );
  const files = { ...createFakeFileSystem(movedStore), dataDirectory: '/moved' };
  const restartedServices = await createTestServices({ connection: services.connection, files });

  expect(await readSignature(restartedServices)).toBe(await readSignature(services));
});
