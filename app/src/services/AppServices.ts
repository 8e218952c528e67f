import type { GenerateId } from '@form-kiosk/domain';
import { v7 as createUuidV7 } from 'uuid';
import type { Database } from '../database/createDatabase';
import { openDatabase } from '../database/openDatabase';
import { getPreferences, updatePreferences } from '../database/preferences';
import { ATTACHMENT_DIRECTORY, resolveDataPath } from '../storage/attachments';
import { TemporaryDirectoryLock } from '../storage/TemporaryDirectoryLock';
import type { Services } from './Services';

const UUID_BYTE_COUNT = 16;

export interface AppServices extends Services {
  database: Database;
  generateId: GenerateId;
  temporaryDirectoryLock: TemporaryDirectoryLock;
}

/** Creates the app's directories, and opens and migrates the database. */
export async function openAppServices(services: Services): Promise<AppServices> {
  const { files, clock, crypto, deviceInfo } = services;
  const generateId: GenerateId = () =>
    createUuidV7({ msecs: clock.getTime(), random: crypto.getRandomBytes(UUID_BYTE_COUNT) });

  await files.createDirectory(resolveDataPath(files, ATTACHMENT_DIRECTORY));
  await files.createDirectory(files.temporaryDirectory);
  const database = await openDatabase(await services.openSqlConnection());

  const { deviceName } = await getPreferences(database);
  if (deviceName === '') {
    // The random suffix distinguishes devices of the same model until the admin names them.
    const suffix = generateId().slice(-4).toUpperCase();
    await updatePreferences(database, { deviceName: `${deviceInfo.getModelName()} ${suffix}` });
  }
  const temporaryDirectoryLock = new TemporaryDirectoryLock(clock);
  return { ...services, database, generateId, temporaryDirectoryLock };
}
