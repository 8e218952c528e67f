import { createFileConnection } from '../../../../test/createFileConnection';
import { createTestServices } from '../../../../test/createTestServices';
import { hasTextInDatabaseFiles } from '../../../../test/readDatabaseFiles';
import { insertAiDraftSession } from '../../../database/aiDraftSessions';
import { purgeExpiredDrafts } from './purgeExpiredDrafts';

test('an expired prompt is erased from the database files', async () => {
  const services = await createTestServices({ connection: createFileConnection() });
  await insertAiDraftSession(services.database, {
    id: 'session',
    prompt: 'clinic intake',
    engine: 'cloud',
    form: { questions: [] },
    createdAt: 0,
  });
  expect(hasTextInDatabaseFiles(services, 'clinic intake')).toBe(true);

  await purgeExpiredDrafts(services);

  expect(hasTextInDatabaseFiles(services, 'clinic intake')).toBe(false);
});
