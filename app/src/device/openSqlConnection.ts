import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../services/SqlConnection';
import { files } from './files';
import { clearSecureStorage } from './secureStorage';

const DATABASE_NAME = 'form-kiosk.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  await files.createDirectory(files.dataDirectory);

  // The iOS keychain survives an uninstall, so a new installation could inherit a session token.
  const isNewInstallation = !(await files.hasPath(`${files.dataDirectory}/${DATABASE_NAME}`));
  if (isNewInstallation) {
    await clearSecureStorage();
  }

  const client = open({ name: DATABASE_NAME, location: files.dataDirectory });
  return {
    async executeStatement(statement, parameters) {
      const { rawRows } = await client.executeRaw(statement, parameters);
      return rawRows;
    },
  };
}
