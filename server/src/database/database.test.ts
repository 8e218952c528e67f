import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures';
import { createTestDatabase, dropTestDatabase, runDuringOutage } from '../../test/testDatabase';
import { deleteExpiredRows } from './deleteExpiredRows';
import { openDatabase } from './openDatabase';

test('instances that start together migrate an empty database without error', async ({
  onTestFinished,
}) => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropTestDatabase(databaseUrl));

  const databases = await Promise.all([1, 2, 3, 4].map(() => openDatabase(databaseUrl)));

  expect(await databases[0].execute('select * from users')).toMatchObject({ rowCount: 0 });
});

test('an unreachable database is reported in one line that names DATABASE_URL', async ({
  databaseUrl,
}) => {
  const opening = runDuringOutage(databaseUrl, () => openDatabase(databaseUrl));

  await expect(opening).rejects.toThrow(/^Cannot connect to PostgreSQL at .* DATABASE_URL\.$/);
});

test.for([
  ['sign_in_codes', '2027-03-01T00:09:00Z', '2027-03-01T00:10:00Z'],
  ['checkouts', '2027-03-01T00:29:00Z', '2027-03-01T00:30:00Z'],
  ['rate_limits', '2027-03-01T23:59:00Z', '2027-03-02T00:00:00Z'],
  ['sessions', '2029-02-27T00:00:00Z', '2029-03-02T00:00:00Z'],
])(
  'deleteExpiredRows keeps %s at %s and empties it at %s',
  async ([tableName, ...times], { api, database }) => {
    await api.startCheckout();
    await api.requestCode();

    const rowCounts = [];
    for (const time of times) {
      vi.setSystemTime(time);
      await deleteExpiredRows(database);
      rowCounts.push((await database.execute(`select * from ${tableName}`)).rowCount);
    }

    expect(rowCounts).toEqual([1, 0]);
  },
);
