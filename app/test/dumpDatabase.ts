/** Returns every row of every table, by table name. */
export function dumpDatabase({ sqliteDatabase }) {
  const tableNames = sqliteDatabase.selectValues(
    "select name from sqlite_schema where type = 'table'",
  );
  return Object.fromEntries(
    tableNames.map((name) => [
      name,
      sqliteDatabase.selectObjects(`select * from ${name}`).map((row) => ({ ...row })),
    ]),
  );
}
