import type { ExportRecord } from '@form-kiosk/domain';
import { clamp } from 'es-toolkit';
import { listExportRecords } from '../../../database/exportRecords';
import type { ExportJob } from './ExportJob';

// A page is encoded without yielding, so a form with more columns gets fewer rows per page.
const CELLS_PER_PAGE = 8_000;
const MIN_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 500;

/** Passes the job's records to `writePage` in pages, reports progress and stops when aborted. */
export async function forEachRecordPage(
  { services, plan, signal, onProgress }: ExportJob,
  writePage: (records: ExportRecord[]) => Promise<void>,
): Promise<void> {
  const { filter, table, rowCount } = plan;
  const pageSize = clamp(
    Math.floor(CELLS_PER_PAGE / table.headers.length),
    MIN_PAGE_SIZE,
    MAX_PAGE_SIZE,
  );
  let writtenCount = 0;
  let records = await listExportRecords(services.database, filter, pageSize);
  while (records.length > 0) {
    signal.throwIfAborted();
    // The next page is read while this one is written.
    const [nextRecords] = await Promise.all([
      listExportRecords(services.database, filter, pageSize, records.at(-1)),
      writePage(records),
    ]);
    writtenCount += records.length;
    onProgress(Math.min(writtenCount / rowCount, 1));
    records = nextRecords;
  }
}
