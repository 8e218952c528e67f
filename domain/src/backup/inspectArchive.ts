import { sumBy } from 'es-toolkit';
import { BACKUP_LIMITS, MANIFEST_FILE_NAME, type RestoreProblem } from './backupFormat';

/** An absolute path, a drive letter or a `..` segment, with either separator. */
const UNSAFE_PATH = /^[\\/]|^[a-z]:|(^|[\\/])\.\.([\\/]|$)/i;
const MANIFEST_SUFFIX = `/${MANIFEST_FILE_NAME}`;
const RESERVED_BYTE_COUNT = 20_000_000;

interface ArchiveFile {
  path: string;
  uncompressedByteCount: number;
}

export interface ArchiveLayout {
  /** Empty, or `/<directory>` if the backup was extracted and its directory was zipped again. */
  rootPath: string;
  /** The free space that a restore needs. */
  requiredByteCount: number;
}

/** Checks an archive's listing, which is readable without the passphrase. */
export function inspectArchive(
  entries: ArchiveFile[],
): ArchiveLayout | { problem: RestoreProblem } {
  if (entries.some(({ path }) => UNSAFE_PATH.test(path))) {
    return { problem: 'unsafe_path' };
  }
  const [manifestEntry, ...otherManifestEntries] = entries.filter(({ path }) =>
    `/${path}`.endsWith(MANIFEST_SUFFIX),
  );
  if (manifestEntry === undefined || otherManifestEntries.length > 0) {
    return { problem: 'foreign_archive' };
  }
  if (exceedsBackupLimits(entries)) {
    return { problem: 'too_large' };
  }
  return {
    rootPath: `/${manifestEntry.path}`.slice(0, -MANIFEST_SUFFIX.length),
    // Each file is extracted, then stored. With its indexes, a row can take twice its JSON.
    requiredByteCount:
      2 * sumByteCounts(entries) + sumByteCounts(entries.filter(isJsonFile)) + RESERVED_BYTE_COUNT,
  };
}

export function exceedsBackupLimits(entries: ArchiveFile[]): boolean {
  return (
    entries.length > BACKUP_LIMITS.entryCount ||
    sumByteCounts(entries) > BACKUP_LIMITS.totalByteCount ||
    entries
      .filter(isJsonFile)
      .some((entry) => entry.uncompressedByteCount > BACKUP_LIMITS.jsonFileByteCount)
  );
}

function isJsonFile({ path }: ArchiveFile): boolean {
  return path.endsWith('.json');
}

function sumByteCounts(entries: ArchiveFile[]): number {
  return sumBy(entries, (entry) => entry.uncompressedByteCount);
}
