import {
  EncryptionMethods,
  ErrorCodes,
  isPasswordProtected,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';
import type {
  ArchiveEntry,
  ArchiveOptions,
  Archiver,
  ExtractionOutcome,
} from '../services/Archiver';
import { findErrorCode } from './findErrorCode';

const DAMAGED_ARCHIVE_CODES = new Set<string | undefined>([
  ErrorCodes.CORRUPT_ARCHIVE,
  // iOS reports this code for every file that it cannot open as a ZIP archive.
  ErrorCodes.FILE_NOT_FOUND,
  ErrorCodes.UNSAFE_PATH,
  ErrorCodes.UNZIP,
]);

async function createArchive(options: ArchiveOptions): Promise<void> {
  const { archivePath, directory, passphrase, signal, onProgress } = options;
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    if (passphrase === undefined) {
      await zip(directory, archivePath, { signal });
    } else {
      // The library's default method is ZipCrypto, which is insecure.
      const encryptionMethod = EncryptionMethods.AES_256;
      await zipWithPassword(directory, archivePath, passphrase, { encryptionMethod, signal });
    }
  } finally {
    subscription.remove();
  }
}

async function readEntries(archivePath: string): Promise<ArchiveEntry[] | undefined> {
  try {
    const entries = await listContents(archivePath);
    return entries.map(({ path, isDirectory, isEncrypted, size }) => ({
      path,
      isDirectory,
      isEncrypted,
      uncompressedByteCount: size,
    }));
  } catch (error) {
    if (DAMAGED_ARCHIVE_CODES.has(findErrorCode(error))) {
      return undefined;
    }
    throw error;
  }
}

async function extractArchive(options: ArchiveOptions): Promise<ExtractionOutcome> {
  const { archivePath, directory, passphrase, signal, onProgress } = options;
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    if (!(await isPasswordProtected(archivePath))) {
      await unzip(archivePath, directory, { signal });
      return 'extracted';
    }
    if (!passphrase) {
      return 'wrong_passphrase';
    }
    await unzipWithPassword(archivePath, directory, passphrase, { signal });
    return 'extracted';
  } catch (error) {
    const errorCode = findErrorCode(error);
    if (errorCode === ErrorCodes.WRONG_PASSWORD) {
      return 'wrong_passphrase';
    }
    if (DAMAGED_ARCHIVE_CODES.has(errorCode)) {
      return 'damaged_archive';
    }
    throw error;
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = { createArchive, readEntries, extractArchive };
