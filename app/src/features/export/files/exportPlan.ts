import {
  buildExportTable,
  buildFileName,
  buildSpreadsheetTable,
  type CsvDelimiter,
  type ExportCell,
  type ExportTable,
  type ResponseFilter,
} from '@form-kiosk/domain';
import { sumBy } from 'es-toolkit';
import { countExportAttachments, listExportRecords } from '../../../database/exportRecords';
import { getForm } from '../../../database/forms';
import { listFormVersions } from '../../../database/formVersions';
import { countResponsesByDate } from '../../../database/responseSearch';
import type { AppServices } from '../../../services/AppServices';
import { getCurrentDate } from '../../../services/Clock';

const SAMPLE_ROW_COUNT = 20;

/** Also the file extension. */
export type ExportFormat = 'csv' | 'xlsx' | 'zip';

export interface ExportOptions {
  filter: ResponseFilter;
  format: ExportFormat;
  /** Applies to the CSV, also inside a ZIP. */
  delimiter: CsvDelimiter;
}

/** What a file will hold. The preview shows it, and the writers follow it. */
export interface ExportPlan extends ExportOptions {
  fileName: string;
  table: ExportTable;
  rowCount: number;
  /** 0 unless the format is `zip`. */
  attachmentCount: number;
  /** The first rows of the file. */
  sampleRows: ExportCell[][];
}

export async function loadExportPlan(
  { database, clock }: Pick<AppServices, 'database' | 'clock'>,
  options: ExportOptions,
): Promise<ExportPlan> {
  const { filter, format } = options;
  const { title } = await getForm(database, filter.formId);
  const buildTable = format === 'xlsx' ? buildSpreadsheetTable : buildExportTable;
  const table = buildTable(await listFormVersions(database, filter.formId), filter.versionId);
  const sampleRecords = await listExportRecords(database, filter, SAMPLE_ROW_COUNT);
  return {
    ...options,
    fileName: buildFileName(title, getCurrentDate(clock), format),
    table,
    rowCount: sumBy(await countResponsesByDate(database, filter), ({ count }) => count),
    attachmentCount: format === 'zip' ? await countExportAttachments(database, filter) : 0,
    sampleRows: sampleRecords.map(table.buildRow),
  };
}
