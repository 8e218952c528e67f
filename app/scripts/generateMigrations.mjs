// Metro cannot import .sql files, so this script collects their statements in one JSON file.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = 'src/database/migrations';
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsDirectory}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
