import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { strToU8 } from 'fflate';
import { fromByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../services/FileSystem';
import { deleteLibraryFiles } from './deleteLibraryFiles';

/** react-native-fs would encode in JavaScript, which blocks the thread during a large export. */
function encodeBase64(content: string | Uint8Array): string {
  return fromByteArray(typeof content === 'string' ? strToU8(content) : content);
}

export const files: FileSystem = {
  dataDirectory: `${nativeFiles.DocumentDirectoryPath}/data`,
  // On Android, react-native-share can expose only files in the cache directory.
  temporaryDirectory: `${nativeFiles.CachesDirectoryPath}/temporary`,

  createDirectory: (path) => nativeFiles.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

  async listDirectory(path) {
    const entries = await nativeFiles.readDir(path);
    return entries.map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteCount: entry.isDirectory() ? 0 : entry.size,
    }));
  },

  hasPath: nativeFiles.exists,

  readFile: nativeFiles.readFile,

  writeFile: (path, content, encoding) =>
    nativeFiles.writeFile(path, encoding === 'base64' ? content : encodeBase64(content), 'base64'),

  appendFile: (path, content) => nativeFiles.appendFile(path, encodeBase64(content), 'base64'),

  copyFile: nativeFiles.copyFile,

  async deletePath(path) {
    if (await nativeFiles.exists(path)) {
      await nativeFiles.unlink(path);
    }
  },

  deleteLibraryFiles: () =>
    deleteLibraryFiles(files, {
      systemTemporaryDirectory: nativeFiles.TemporaryDirectoryPath,
      cachesDirectory: nativeFiles.CachesDirectoryPath,
    }),

  async getFreeByteCount() {
    const { freeSpace } = await nativeFiles.getFSInfo();
    return freeSpace;
  },
};
