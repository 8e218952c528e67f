import { TEST_TIME } from '../../domain/test/builders';
import { createFakeAccountServices } from '../dev/fakes/createFakeAccountServices';
import { createFakeCamera } from '../dev/fakes/createFakeCamera';
import { createFakeDraftServices } from '../dev/fakes/createFakeDraftServices';
import { createFakeFileSystem } from '../dev/fakes/createFakeFileSystem';
import { createFakeKioskDevice } from '../dev/fakes/createFakeKioskDevice';
import { createWasmSqlConnection } from '../dev/fakes/createWasmSqlConnection';
import { createZipArchiver } from '../dev/preview/services/createZipArchiver';
import { webCryptoProvider } from '../dev/preview/services/webCryptoProvider';
import { openAppServices } from '../src/services/AppServices';
import { createMemorySecureStorage } from './createMemorySecureStorage';

/** An in-memory database. Statements for which `shouldFail` returns true fail, as on a full disk. */
export function createTestConnection(sqliteDatabase = new globalThis.sqlite.oo1.DB()) {
  const { executeStatement } = createWasmSqlConnection(sqliteDatabase);
  const connection = {
    sqliteDatabase,
    shouldFail: () => false,
    async executeStatement(statement, parameters) {
      if (connection.shouldFail(statement)) {
        throw new Error('Simulated SQLITE_FULL: database or disk is full');
      }
      return executeStatement(statement, parameters);
    },
  };
  return connection;
}

/** Starts at `TEST_TIME` and follows Jest's timers. `setTime` changes only the wall clock. */
function createTestClock() {
  let offset = TEST_TIME - Date.now();
  return {
    getTime: () => Date.now() + offset,
    getMonotonicTime: () => Date.now(),
    getUtcOffsetMinutes: () => 0,
    setTime(time) {
      offset = time - Date.now();
    },
  };
}

/**
 * Returns `AppServices` on a migrated, empty database. `connection`, `sharedFiles` and `openedUrls`
 * are extra members for the test.
 */
export async function createTestServices(overrides = {}) {
  const {
    connection = createTestConnection(),
    files = createFakeFileSystem(),
    clock = createTestClock(),
  } = overrides;
  const sharedFiles = [];
  const openedUrls = [];
  const services = await openAppServices({
    openSqlConnection: async () => connection,
    files,
    clock,
    secureStorage: createMemorySecureStorage(),
    crypto: webCryptoProvider,
    deviceInfo: { getLocale: () => 'en-US', getModelName: () => 'Tablet' },
    shareSheet: {
      async shareFile(file) {
        sharedFiles.push({ ...file, bytes: Buffer.from(await files.readBytes(file.path)) });
        return 'shared';
      },
    },
    pickers: { pickImage: async () => undefined, pickDocument: async () => undefined },
    browser: { openUrl: async (url) => void openedUrls.push(url) },
    camera: createFakeCamera(files),
    pdfRenderer: { renderPdf: (html, outputPath) => files.writeFile(outputPath, html, 'utf8') },
    archiver: createZipArchiver(files),
    kioskDevice: createFakeKioskDevice(),
    ...createFakeDraftServices(),
    ...createFakeAccountServices({ clock }),
    ...overrides,
  });
  return { ...services, connection, sharedFiles, openedUrls };
}
