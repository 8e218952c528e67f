import {
  assertXlsxLimit,
  WorksheetEncoder,
  XLSX_PART_PATHS,
  XLSX_STATIC_PARTS,
  type WorksheetChunk,
} from '@form-kiosk/domain';
import { createXlsxArchive } from './createXlsxArchive';
import type { ExportJob } from './ExportJob';
import { forEachRecordPage } from './forEachRecordPage';

/** Throws `XlsxLimitError` if Excel could not open the whole table. */
export async function writeXlsx(job: ExportJob): Promise<void> {
  const { table, rowCount, sampleRows } = job.plan;
  assertXlsxLimit('rowCount', rowCount + 1);
  const encoder = new WorksheetEncoder(table.headers);
  const archive = createXlsxArchive(job.services.files, job.outputPath);
  for (const [path, xml] of Object.entries(XLSX_STATIC_PARTS)) {
    archive.addPart(path, xml);
  }
  const worksheet = archive.openPart(XLSX_PART_PATHS.worksheet);
  const sharedStrings = archive.openPart(XLSX_PART_PATHS.sharedStrings);

  function writeChunk(chunk: WorksheetChunk): Promise<void> {
    worksheet.appendText(chunk.worksheet);
    sharedStrings.appendText(chunk.sharedStrings);
    return archive.flushBytes();
  }

  await writeChunk(encoder.encodeStart(sampleRows));
  await forEachRecordPage(job, (records) =>
    writeChunk(encoder.encodeRows(records.map(table.buildRow))),
  );
  const lastChunk = encoder.encodeEnd();
  await writeChunk(lastChunk);
  worksheet.closePart();
  sharedStrings.closePart();
  archive.addPart(XLSX_PART_PATHS.workbook, lastChunk.workbook);
  await archive.closeArchive();
}
