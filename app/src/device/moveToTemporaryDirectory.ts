import { moveFile } from '@dr.pogodin/react-native-fs';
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
