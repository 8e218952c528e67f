import {
  configure,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js';
import type { ArchiveOptions, Archiver } from '../../../src/services/Archiver';
import type { FakeFileSystem } from '../../fakes/createFakeFileSystem';

configure({ useWebWorkers: false });

/** Real ZIP files, with AES-256, for the preview and the tests. */
export function createZipArchiver(files: FakeFileSystem): Archiver {
  async function listFilePaths(directory: string): Promise<string[]> {
    const entries = await files.listDirectory(directory);
    const paths = entries.map(({ name, isDirectory }) =>
      isDirectory ? listFilePaths(`${directory}/${name}`) : [`${directory}/${name}`],
    );
    return (await Promise.all(paths)).flat();
  }

  async function listZipEntries(archivePath: string): Promise<Entry[]> {
    const reader = new Uint8ArrayReader(await files.readBytes(archivePath));
    // Like the native library, it lists an unsafe path as it is and verifies each checksum.
    return new ZipReader(reader, { filenameValidation: 'tolerant', checkCrc32: true }).getEntries();
  }

  async function extractEntries({
    archivePath,
    directory,
    passphrase,
    signal,
    onProgress,
  }: ArchiveOptions): Promise<void> {
    const entries = await listZipEntries(archivePath);
    for (const [index, entry] of entries.entries()) {
      if (!entry.directory) {
        const path = `${directory}/${entry.filename}`;
        await files.createDirectory(path.slice(0, path.lastIndexOf('/')));
        await files.writeBytes(
          path,
          await entry.getData(new Uint8ArrayWriter(), { password: passphrase, signal }),
        );
      }
      onProgress?.((index + 1) / entries.length);
    }
  }

  return {
    async createArchive({ archivePath, directory, passphrase, signal, onProgress }) {
      const writer = new ZipWriter(new Uint8ArrayWriter(), { password: passphrase, signal });
      const paths = await listFilePaths(directory);
      for (const [index, path] of paths.entries()) {
        await writer.add(
          path.slice(directory.length + 1),
          new Uint8ArrayReader(await files.readBytes(path)),
        );
        onProgress?.((index + 1) / paths.length);
      }
      await files.writeBytes(archivePath, await writer.close());
    },
    async readEntries(archivePath) {
      const entries = await listZipEntries(archivePath).catch(() => undefined);
      return entries?.map((entry) => ({
        path: entry.filename,
        isDirectory: entry.directory,
        isEncrypted: entry.encrypted,
        uncompressedByteCount: entry.uncompressedSize,
      }));
    },
    async extractArchive(options) {
      try {
        await extractEntries(options);
        return 'extracted';
      } catch (error) {
        options.signal?.throwIfAborted();
        const isWrongPassphrase = error instanceof Error && error.message === ERR_INVALID_PASSWORD;
        return isWrongPassphrase ? 'wrong_passphrase' : 'damaged_archive';
      }
    },
  };
}
