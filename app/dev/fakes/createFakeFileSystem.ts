import { strFromU8, strToU8 } from 'fflate';
import type { FileSystem } from '../../src/services/FileSystem';

const FREE_BYTE_COUNT = 16 * 1024 ** 3;

export type FileNode = Uint8Array | 'directory';

/** Maps absolute paths to nodes. A `Map` satisfies it, and the preview uses IndexedDB. */
export interface NodeStore {
  get(path: string): FileNode | undefined | Promise<FileNode | undefined>;
  set(path: string, node: FileNode): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export interface FakeFileSystem extends FileSystem {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFileSystem(
  store: NodeStore = new Map<string, FileNode>(),
): FakeFileSystem {
  async function assertDirectory(path: string): Promise<void> {
    if ((await store.get(path)) !== 'directory') {
      throw new Error(`Directory not found: path=${path}`);
    }
  }

  const files: FakeFileSystem = {
    dataDirectory: '/data',
    temporaryDirectory: '/temporary',
    async readBytes(path) {
      const node = await store.get(path);
      if (node === undefined || node === 'directory') {
        throw new Error(`File not found: path=${path}`);
      }
      return node;
    },
    async writeBytes(path, bytes) {
      await assertDirectory(getParentPath(path));
      await store.set(path, bytes);
    },
    async createDirectory(path) {
      for (let ancestor = path; ancestor !== ''; ancestor = getParentPath(ancestor)) {
        await store.set(ancestor, 'directory');
      }
    },
    async listDirectory(directory) {
      await assertDirectory(directory);
      const paths = [...(await store.keys())].filter((path) => getParentPath(path) === directory);
      return Promise.all(
        paths.map(async (path) => {
          const node = await store.get(path);
          const isDirectory = node === 'directory';
          const byteCount = isDirectory ? 0 : (node?.length ?? 0);
          return { name: path.slice(directory.length + 1), isDirectory, byteCount };
        }),
      );
    },
    hasPath: async (path) => (await store.get(path)) !== undefined,
    async readFile(path, encoding) {
      const bytes = await files.readBytes(path);
      return encoding === 'utf8' ? strFromU8(bytes) : btoa(strFromU8(bytes, true));
    },
    writeFile: (path, content, encoding) =>
      files.writeBytes(path, encoding === 'utf8' ? strToU8(content) : strToU8(atob(content), true)),
    async appendFile(path, content) {
      const head = (await files.hasPath(path)) ? await files.readBytes(path) : new Uint8Array();
      const tail = typeof content === 'string' ? strToU8(content) : content;
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      await files.writeBytes(path, bytes);
    },
    async copyFile(sourcePath, targetPath) {
      if (await files.hasPath(targetPath)) {
        throw new Error(`File already exists: targetPath=${targetPath}`);
      }
      await files.writeBytes(targetPath, await files.readBytes(sourcePath));
    },
    async deletePath(rootPath) {
      const paths = [...(await store.keys())].filter((path) =>
        `${path}/`.startsWith(`${rootPath}/`),
      );
      await Promise.all(paths.map((path) => store.delete(path)));
    },
    deleteLibraryFiles: () => files.deletePath('/library'),
    getFreeByteCount: async () => FREE_BYTE_COUNT,
  };
  return files;
}
