export interface ArchiveEntry {
  /** As stored in the archive, so it may be absolute or contain `..`. */
  path: string;
  isDirectory: boolean;
  isEncrypted: boolean;
  uncompressedByteCount: number;
}

export interface ArchiveOptions {
  archivePath: string;
  /** The directory whose contents are the root of the archive. */
  directory: string;
  /** Selects AES-256. Without it the archive is not encrypted. */
  passphrase?: string;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export type ExtractionOutcome = 'extracted' | 'wrong_passphrase' | 'damaged_archive';

/** ZIP files. An abort rejects. After any failure, the caller deletes the partial output. */
export interface Archiver {
  createArchive(options: ArchiveOptions): Promise<void>;
  /** Resolves to `undefined` if the file is not a readable ZIP archive. */
  readEntries(archivePath: string): Promise<ArchiveEntry[] | undefined>;
  extractArchive(options: ArchiveOptions): Promise<ExtractionOutcome>;
}
