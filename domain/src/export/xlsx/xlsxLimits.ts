export const XLSX_LIMITS = {
  /** Includes the header row. */
  rowCount: 1_048_576,
  columnCount: 16_384,
  /** In UTF-16 code units. */
  cellLength: 32_767,
  /** The uncompressed size of one part in an archive without ZIP64. */
  partByteCount: 2 ** 32 - 2,
} as const;

export type XlsxLimit = keyof typeof XLSX_LIMITS;

export class XlsxLimitError extends Error {
  readonly limit: XlsxLimit;

  constructor(limit: XlsxLimit, value: number) {
    super(`XLSX limit exceeded: ${limit}=${value}, maximum=${XLSX_LIMITS[limit]}`);
    this.limit = limit;
  }
}

/** Excel truncates or rejects a file past a limit, so the export fails instead. */
export function assertXlsxLimit(limit: XlsxLimit, value: number): void {
  if (value > XLSX_LIMITS[limit]) {
    throw new XlsxLimitError(limit, value);
  }
}
