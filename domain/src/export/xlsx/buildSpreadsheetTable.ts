import type { FormVersion } from '../../forms';
import { LANGUAGES } from '../../languages';
import { formatUtcOffset } from '../../time';
import { buildExportTable, type ExportTable } from '../buildExportTable';

/** A date cell has no time zone, so the offset of `submitted_at` has its own column. */
const TRAILING_HEADERS = ['language', 'device_name', 'utc_offset'];

/** The columns of the CSV, at the same positions, followed by three more. */
export function buildSpreadsheetTable(versions: FormVersion[], versionId?: string): ExportTable {
  const table = buildExportTable(versions, versionId, TRAILING_HEADERS);
  return {
    ...table,
    headers: [...table.headers, ...TRAILING_HEADERS],
    buildRow: (record) => [
      ...table.buildRow(record),
      LANGUAGES[record.language].englishName,
      record.deviceName,
      formatUtcOffset(record.utcOffsetMinutes),
    ],
  };
}
