import { assertXlsxLimit } from '@form-kiosk/domain';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { FileSystem } from '../../../services/FileSystem';

/** Compression runs on the JavaScript thread, so speed matters more than size. */
const COMPRESSION_LEVEL = 1;
/** A fixed time, as in Excel's files: ZIP cannot store the year of a clock that was reset to 1970. */
const MODIFICATION_TIME = '2000-01-01T00:00:00';

interface ArchivePart {
  appendText(text: string): void;
  closePart(): void;
}

interface XlsxArchive {
  /** Parts are stored in the order of these calls. One that waits is buffered in compressed form. */
  openPart(path: string): ArchivePart;
  addPart(path: string, text: string): void;
  /** Writes the bytes that are ready to the file. */
  flushBytes(): Promise<void>;
  closeArchive(): Promise<void>;
}

/** Streams a ZIP container to `outputPath`, without staging the uncompressed parts on disk. */
export function createXlsxArchive(files: FileSystem, outputPath: string): XlsxArchive {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip();
  // fflate emits a buffered part asynchronously, so the last chunk can follow `zip.end()`.
  const finalChunkEmitted = new Promise<void>((resolve, reject) => {
    zip.ondata = (error, chunk, isFinal) => {
      if (error) {
        reject(error);
        return;
      }
      pendingChunks.push(chunk);
      if (isFinal) {
        resolve();
      }
    };
  });

  function openPart(path: string): ArchivePart {
    const stream = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    stream.mtime = MODIFICATION_TIME;
    zip.add(stream);
    return {
      appendText(text) {
        stream.push(strToU8(text));
        assertXlsxLimit('partByteCount', stream.size);
      },
      closePart: () => stream.push(new Uint8Array(), true),
    };
  }

  async function flushBytes(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await files.appendFile(outputPath, chunk);
    }
  }

  return {
    openPart,
    flushBytes,
    addPart(path, text) {
      const part = openPart(path);
      part.appendText(text);
      part.closePart();
    },
    async closeArchive() {
      zip.end();
      await finalChunkEmitted;
      await flushBytes();
    },
  };
}
