import { getCellText, type ExportCell } from './buildExportTable';

/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** A semicolon also selects the decimal comma. */
export type CsvDelimiter = ',' | ';';

const FORMULA_START = /^[=+\-@\t\r]/;

/** Includes every common delimiter, because LibreOffice splits at all three by default. */
const CHARACTER_TO_QUOTE = /[",;\t\r\n]/;

const SPECIAL_TEXT = new RegExp(`${FORMULA_START.source}|${CHARACTER_TO_QUOTE.source}`);

/** Returns one RFC 4180 record, with its line break. */
export function formatCsvRow(cells: ExportCell[], delimiter: CsvDelimiter): string {
  return `${cells.map((cell) => formatCsvField(cell, delimiter)).join(delimiter)}\r\n`;
}

/** Returns the text that a CSV parser reads for `cell`. */
export function formatCsvValue(cell: ExportCell, delimiter: CsvDelimiter): string {
  const hasDecimalComma = typeof cell === 'number' && delimiter === ';';
  const text = hasDecimalComma ? String(cell).replace('.', ',') : getCellText(cell);
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function formatCsvField(cell: ExportCell, delimiter: CsvDelimiter): string {
  // Dates and most text need neither a prefix nor quotes.
  if (typeof cell === 'object') {
    return cell.text;
  }
  if (typeof cell === 'string' && !SPECIAL_TEXT.test(cell)) {
    return cell;
  }
  const value = formatCsvValue(cell, delimiter);
  const shouldQuote = typeof cell === 'string' && CHARACTER_TO_QUOTE.test(cell);
  return shouldQuote ? `"${value.replaceAll('"', '""')}"` : value;
}
