import { createTestServices } from '../../test/createTestServices';
import { getPreferences, updatePreferences } from './preferences';

test('a statement issued during another caller’s transaction survives its rollback', async () => {
  const { database } = await createTestServices();
  let concurrentWrite;

  const transaction = database.runTransaction(async (queryable) => {
    concurrentWrite = updatePreferences(database, { appearance: 'dark' });
    await updatePreferences(queryable, { isCloudAiEnabled: true });
    throw new Error('Simulated failure');
  });
  await expect(transaction).rejects.toThrow('Simulated failure');
  await concurrentWrite;

  expect(await getPreferences(database)).toMatchObject({
    appearance: 'dark',
    isCloudAiEnabled: false,
  });
});

test('the database accepts a transaction after one failed with SQLITE_FULL', async () => {
  const { database, connection } = await createTestServices();
  const renameDevice = (deviceName) =>
    database.runTransaction((queryable) => updatePreferences(queryable, { deviceName }));
  connection.sqliteDatabase.exec('pragma max_page_count = 1');
  await expect(renameDevice('a'.repeat(100_000))).rejects.toHaveProperty(
    'cause.message',
    expect.stringContaining('SQLITE_FULL'),
  );

  await renameDevice('Lobby');

  expect(await getPreferences(database)).toMatchObject({ deviceName: 'Lobby' });
});
