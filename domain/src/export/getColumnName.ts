const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the spreadsheet name of a zero-based column: `A` for 0, `AA` for 26. */
export function getColumnName(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnName(prefixIndex);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}
