import { createTestConnection } from '../../test/createTestServices';
import { dumpDatabase } from '../../test/dumpDatabase';
import { readDeviceSqliteVersion } from '../../test/readDeviceSqliteVersion';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const FIRST_MIGRATION = [
  'create table parents (id integer primary key)',
  'create table children (parent_id integer references parents (id) on delete cascade)',
  'insert into parents values (1)',
  'insert into children values (1)',
];

async function createMigratedConnection() {
  const connection = createTestConnection();
  await openDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

test('a migration that rebuilds a parent table keeps the child rows', async () => {
  const connection = await createMigratedConnection();
  const rebuild = [
    'create table new_parents (id integer primary key, name text)',
    'insert into new_parents (id) select id from parents',
    'drop table parents',
    'alter table new_parents rename to parents',
  ];

  await openDatabase(connection, [FIRST_MIGRATION, rebuild]);

  expect(dumpDatabase(connection).children).toEqual([{ parent_id: 1 }]);
});

test('a failed migration changes nothing', async () => {
  const connection = await createMigratedConnection();
  const expectedRows = dumpDatabase(connection);

  await expect(
    openDatabase(connection, [FIRST_MIGRATION, ['delete from children', 'invalid']]),
  ).rejects.toThrow();

  expect(dumpDatabase(connection)).toEqual(expectedRows);
});

test('a database from a newer app version is refused', async () => {
  const connection = await createMigratedConnection();

  await expect(openDatabase(connection, [])).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('a migrated database opens without a write, as it must on a full device', async () => {
  const connection = await createMigratedConnection();
  connection.sqliteDatabase.exec('pragma query_only = ON');

  await expect(openDatabase(connection, [FIRST_MIGRATION])).resolves.toBeDefined();
});

test('the tests run on the SQLite version that the device uses', () => {
  const { sqliteDatabase } = createTestConnection();

  expect(sqliteDatabase.selectValue('select sqlite_version()')).toBe(readDeviceSqliteVersion());
});

test.each([
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['synchronous', 2],
  ['temp_store', 2],
])('the open database has %s = %d', async (pragma, expected) => {
  const { sqliteDatabase } = await createMigratedConnection();

  expect(sqliteDatabase.selectValue(`pragma ${pragma}`)).toBe(expected);
});

test.each(['answers', 'response_counts', 'question_counts'])(
  'the table %s has no rowid',
  async (tableName) => {
    const connection = createTestConnection();

    await openDatabase(connection);

    expect(
      connection.sqliteDatabase.selectValue('select wr from pragma_table_list(?)', tableName),
    ).toBe(1);
  },
);
