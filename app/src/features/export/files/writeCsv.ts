import { BYTE_ORDER_MARK, formatCsvRow } from '@form-kiosk/domain';
import type { ExportJob } from './ExportJob';
import { forEachRecordPage } from './forEachRecordPage';

export async function writeCsv(job: ExportJob): Promise<void> {
  const { files } = job.services;
  const { table, delimiter } = job.plan;
  await files.appendFile(job.outputPath, BYTE_ORDER_MARK + formatCsvRow(table.headers, delimiter));
  await forEachRecordPage(job, (records) => {
    const lines = records.map((record) => formatCsvRow(table.buildRow(record), delimiter));
    return files.appendFile(job.outputPath, lines.join(''));
  });
}
