import { clamp } from 'es-toolkit';
import { MILLISECONDS_PER_DAY } from '../../time';
import { getCellText, type DateCell, type ExportCell } from '../buildExportTable';
import { getColumnName } from '../getColumnName';
import { SharedStringTable } from './SharedStringTable';
import {
  buildWorkbookXml,
  CELL_STYLES,
  SPREADSHEET_NAMESPACE,
  XML_DECLARATION,
} from './workbookParts';
import { assertXlsxLimit } from './xlsxLimits';

/** The serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
/** Excel has no dates before 1900, and counts a 29 February in that year. */
const FIRST_SUPPORTED_DATE = '1900-03-01';
/** In characters. The padding leaves room for the filter button. */
const COLUMN_WIDTH = { min: 12, max: 42, padding: 4 };

const FROZEN_HEADER_VIEW =
  '<sheetViews><sheetView tabSelected="1" workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** The next XML of the two parts that grow with the rows. */
export interface WorksheetChunk {
  worksheet: string;
  sharedStrings: string;
}

/**
 * Encodes a table in chunks: `encodeStart`, any number of `encodeRows`, then `encodeEnd`.
 * It uses shared strings, as Excel does, because some viewers show inline strings as empty cells.
 */
export class WorksheetEncoder {
  private readonly strings = new SharedStringTable();
  private readonly headers: string[];
  private readonly columnNames: string[];
  private rowCount = 0;

  constructor(headers: string[]) {
    assertXlsxLimit('columnCount', headers.length);
    this.headers = headers;
    this.columnNames = headers.map((_header, index) => getColumnName(index));
  }

  /** `sampleRows` determine the column widths, and are not written. */
  encodeStart(sampleRows: ExportCell[][]): WorksheetChunk {
    const columns = this.headers.map((header, index) => {
      const lengths = sampleRows.map((row) => getCellText(row[index] ?? '').length);
      const { min, max, padding } = COLUMN_WIDTH;
      const width = clamp(Math.max(header.length, ...lengths) + padding, min, max);
      return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
    });
    const headerRow = this.encodeRow(this.headers, CELL_STYLES.header);
    return {
      worksheet: `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">${FROZEN_HEADER_VIEW}<cols>${columns.join('')}</cols><sheetData>${headerRow}`,
      sharedStrings: `${XML_DECLARATION}<sst xmlns="${SPREADSHEET_NAMESPACE}">${this.strings.flushXml()}`,
    };
  }

  encodeRows(rows: ExportCell[][]): WorksheetChunk {
    const worksheet = rows.map((row) => this.encodeRow(row, CELL_STYLES.text)).join('');
    return { worksheet, sharedStrings: this.strings.flushXml() };
  }

  encodeEnd(): WorksheetChunk & { workbook: string } {
    const lastColumnName = getColumnName(this.headers.length - 1);
    return {
      worksheet: `</sheetData><autoFilter ref="A1:${lastColumnName}${this.rowCount}"/></worksheet>`,
      sharedStrings: '</sst>',
      workbook: buildWorkbookXml(`$A$1:$${lastColumnName}$${this.rowCount}`),
    };
  }

  private encodeRow(cells: ExportCell[], textStyle: number): string {
    this.rowCount += 1;
    const elements = cells.map((cell, index) =>
      this.encodeCell(cell, `${this.columnNames[index]}${this.rowCount}`, textStyle),
    );
    return `<row r="${this.rowCount}">${elements.join('')}</row>`;
  }

  private encodeCell(cell: ExportCell, reference: string, textStyle: number): string {
    if (cell === '') {
      return '';
    }
    if (typeof cell === 'number') {
      return `<c r="${reference}"><v>${cell}</v></c>`;
    }
    if (typeof cell === 'object' && cell.text >= FIRST_SUPPORTED_DATE) {
      return `<c r="${reference}" s="${CELL_STYLES[cell.kind]}"><v>${getDateSerial(cell)}</v></c>`;
    }
    const stringIndex = this.strings.addString(getCellText(cell));
    return `<c r="${reference}" s="${textStyle}" t="s"><v>${stringIndex}</v></c>`;
  }
}

/** Returns the wall-clock time of `cell` in days since 1899-12-30. */
function getDateSerial({ kind, text }: DateCell): number {
  const utcText = kind === 'date' ? text : `${text.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length)}Z`;
  return UNIX_EPOCH_SERIAL + Date.parse(utcText) / MILLISECONDS_PER_DAY;
}
