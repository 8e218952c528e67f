import { listAttachmentPaths } from '../database/attachmentPaths';
import { logError } from '../logError';
import type { FileSystem } from '../services/FileSystem';
import type { Storage } from './Storage';

// An attachment is written before the row that refers to it commits, and deleted after that row.
// A crash can therefore leave an orphaned file, but never a row without its file.

export const ATTACHMENT_DIRECTORY = 'attachments';

export function resolveDataPath(files: FileSystem, relativePath: string): string {
  return `${files.dataDirectory}/${relativePath}`;
}

export async function writeAttachment(
  files: FileSystem,
  attachmentPath: string,
  base64: string,
): Promise<void> {
  await files.writeFile(resolveDataPath(files, attachmentPath), base64, 'base64');
}

export async function readAttachmentDataUri(
  files: FileSystem,
  attachmentPath: string,
): Promise<string> {
  const mimeType = attachmentPath.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const base64 = await files.readFile(resolveDataPath(files, attachmentPath), 'base64');
  return `data:${mimeType};base64,${base64}`;
}

/** A failure is only logged: the file is an orphan, which the next launch deletes. */
export async function deleteAttachments(
  files: FileSystem,
  attachmentPaths: string[],
  addProgress?: (fileCount: number) => void,
): Promise<void> {
  for (const attachmentPath of attachmentPaths) {
    await files
      .deletePath(resolveDataPath(files, attachmentPath))
      .catch((error: unknown) => logError('Deleting an attachment failed', error));
    addProgress?.(1);
  }
}

/** Call it only while nothing is being saved: a file whose row is not committed is an orphan. */
export async function deleteOrphanedAttachments({ database, files }: Storage): Promise<void> {
  const entries = await files.listDirectory(resolveDataPath(files, ATTACHMENT_DIRECTORY));
  const referencedPaths = new Set(await listAttachmentPaths(database));
  const orphanedPaths = entries
    .map((entry) => `${ATTACHMENT_DIRECTORY}/${entry.name}`)
    .filter((path) => !referencedPaths.has(path));
  await deleteAttachments(files, orphanedPaths);
}
