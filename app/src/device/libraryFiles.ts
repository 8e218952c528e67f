import { moveFile, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { splitPath } from './filePaths';
import { files } from './files';

/**
 * The camera and picker libraries choose their own output paths. Moving their files ensures that
 * emptying `temporaryDirectory` leaves no copy of a deleted answer. Returns the new path.
 */
export async function moveToTemporaryDirectory(
  sourcePath: string,
  targetName: string = splitPath(sourcePath).name,
): Promise<string> {
  const targetPath = `${files.temporaryDirectory}/${targetName}`;
  await files.createDirectory(files.temporaryDirectory);
  await moveFile(sourcePath, targetPath);
  return targetPath;
}

/** Deletes the output that a library left in the system's temporary directory after a failure. */
export async function deleteOrphanedLibraryFiles(): Promise<void> {
  const entries = await files.listDirectory(TemporaryDirectoryPath);
  // The system may purge the same files concurrently, which must not prevent the launch.
  await Promise.allSettled(
    entries
      .filter((entry) => !entry.isDirectory)
      .map((entry) => files.deletePath(`${TemporaryDirectoryPath}/${entry.name}`)),
  );
}
