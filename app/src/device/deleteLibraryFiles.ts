import type { DirectoryEntry, FileSystem } from '../services/FileSystem';

/** The document picker copies each file into a new directory whose name is a UUID. */
const PICKER_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** iOS first copies a picked document into `<bundle id>-Inbox`. */
const INBOX_SUFFIX = '-Inbox';

/** On Android, both are the same directory. */
interface SystemDirectories {
  systemTemporaryDirectory: string;
  cachesDirectory: string;
}

/** Implements `FileSystem.deleteLibraryFiles`. Other directories belong to the system, and stay. */
export async function deleteLibraryFiles(
  files: FileSystem,
  { systemTemporaryDirectory, cachesDirectory }: SystemDirectories,
): Promise<void> {
  await deleteMatchingEntries(
    files,
    systemTemporaryDirectory,
    ({ name, isDirectory }) => !isDirectory || name.endsWith(INBOX_SUFFIX),
  );
  await deleteMatchingEntries(files, cachesDirectory, ({ name }) =>
    PICKER_DIRECTORY_PATTERN.test(name),
  );
}

async function deleteMatchingEntries(
  files: FileSystem,
  directory: string,
  isMatch: (entry: DirectoryEntry) => boolean,
): Promise<void> {
  const entries = await files.listDirectory(directory);
  // The system may purge the same files concurrently.
  await Promise.allSettled(
    entries.filter(isMatch).map(({ name }) => files.deletePath(`${directory}/${name}`)),
  );
}
