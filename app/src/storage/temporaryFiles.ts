import type { FileSystem } from '../services/FileSystem';

export async function clearTemporaryDirectory(files: FileSystem): Promise<void> {
  await files.deletePath(files.temporaryDirectory);
  await files.createDirectory(files.temporaryDirectory);
}

/** Creates the temporary subdirectory `name`, or empties it, and returns its path. */
export async function resetTemporarySubdirectory(files: FileSystem, name: string): Promise<string> {
  const directory = `${files.temporaryDirectory}/${name}`;
  await files.deletePath(directory);
  await files.createDirectory(directory);
  return directory;
}
