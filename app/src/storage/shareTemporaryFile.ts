import { Platform } from 'react-native';
import { logError } from '../logError';
import type { AppServices } from '../services/AppServices';
import type { SharedFile, ShareOutcome } from '../services/system';

/** An Android app may read a shared file long after the share sheet closes, as an upload does. */
const ANDROID_RETENTION_MILLISECONDS = 60 * 60 * 1_000;

export interface WrittenFile extends SharedFile {
  /** The attachments that the file omits because they are missing from the data directory. */
  missingAttachmentCount?: number;
}

export interface ShareResult {
  outcome: ShareOutcome;
  missingAttachmentCount: number;
}

/**
 * Runs `writeFile` in a new temporary directory, shares its file and deletes the directory.
 * On Android, a file that reached the share sheet stays until the next launch, the next deletion,
 * or the first share after its retention period.
 */
export async function shareTemporaryFile(
  services: AppServices,
  signal: AbortSignal,
  writeFile: (outputDirectory: string) => Promise<WrittenFile>,
): Promise<ShareResult> {
  const { files, clock, shareSheet, generateId } = services;
  const parentDirectory = `${files.temporaryDirectory}/shared`;
  const outputDirectory = `${parentDirectory}/${clock.getTime()}_${generateId()}`;
  const releaseLock = await services.temporaryDirectoryLock.acquireShared();
  let isInUse = false;
  try {
    await files.createDirectory(outputDirectory);
    await deleteExpiredDirectories(services, parentDirectory);
    const { missingAttachmentCount = 0, ...file } = await writeFile(outputDirectory);
    signal.throwIfAborted();
    const outcome = await shareSheet.shareFile(file);
    // Android does not report cancellation reliably, so the outcome does not matter here.
    isInUse = Platform.OS === 'android';
    return { outcome, missingAttachmentCount };
  } finally {
    releaseLock();
    if (!isInUse) {
      await files
        .deletePath(outputDirectory)
        .catch((error: unknown) => logError('Deleting a shared file failed', error));
    }
  }
}

async function deleteExpiredDirectories(
  { files, clock }: AppServices,
  parentDirectory: string,
): Promise<void> {
  for (const { name } of await files.listDirectory(parentDirectory)) {
    const createdAt = Number.parseInt(name, 10);
    if (clock.getTime() - createdAt > ANDROID_RETENTION_MILLISECONDS) {
      await files.deletePath(`${parentDirectory}/${name}`);
    }
  }
}
