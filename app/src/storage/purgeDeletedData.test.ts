import { createTestServices } from '../../test/createTestServices';
import { completePendingPurge, purgeDeletedData } from './purgeDeletedData';

/** Returns services whose database has free pages, which only a rebuild removes. */
async function createServicesAfterDeletion(remainingByteCount) {
  const services = await createTestServices();
  const { sqliteDatabase } = services.connection;
  sqliteDatabase.exec(`
    create table remaining as select zeroblob(${remainingByteCount});
    create table deleted as select zeroblob(100000);
    drop table deleted`);
  return { services, countFreePages: () => sqliteDatabase.selectValue('pragma freelist_count') };
}

test('a deletion rebuilds a small database', async () => {
  const { services, countFreePages } = await createServicesAfterDeletion(1_000);

  await purgeDeletedData(services, []);

  expect(countFreePages()).toBe(0);
});

test('the rebuild of a large database waits for the next launch', async () => {
  const { services, countFreePages } = await createServicesAfterDeletion(33_000_000);
  await purgeDeletedData(services, []);
  expect(countFreePages()).toBeGreaterThan(0);

  await completePendingPurge(services);

  expect(countFreePages()).toBe(0);
});

test('the next launch repeats a rebuild that failed', async () => {
  const { services, countFreePages } = await createServicesAfterDeletion(1_000);
  services.connection.shouldFail = (statement) => statement === 'vacuum';
  await purgeDeletedData(services, []);
  services.connection.shouldFail = () => false;

  await completePendingPurge(services);

  expect(countFreePages()).toBe(0);
});
