import { XLSX_MIME_TYPE } from '@form-kiosk/domain';
import type { TaskControl } from '../../../queries/useCancellableTask';
import type { WrittenFile } from '../../../storage/shareTemporaryFile';
import type { ExportJob, ExportServices } from './ExportJob';
import { loadExportPlan, type ExportFormat, type ExportOptions } from './exportPlan';
import { writeCsv } from './writeCsv';
import { writeXlsx } from './writeXlsx';
import { writeZip } from './writeZip';

const WRITERS: Record<
  ExportFormat,
  { mimeType: string; writeFile(job: ExportJob): Promise<void> }
> = {
  csv: { mimeType: 'text/csv', writeFile: writeCsv },
  xlsx: { mimeType: XLSX_MIME_TYPE, writeFile: writeXlsx },
  zip: { mimeType: 'application/zip', writeFile: writeZip },
};

/** `outputDirectory` must be empty. After a failure or an abort, the caller deletes it. */
export async function writeExport(
  services: ExportServices,
  options: ExportOptions,
  outputDirectory: string,
  control: TaskControl,
): Promise<WrittenFile> {
  const plan = await loadExportPlan(services, options);
  const { mimeType, writeFile } = WRITERS[plan.format];
  const outputPath = `${outputDirectory}/${plan.fileName}`;
  let missingAttachmentCount = 0;
  const onMissingAttachment = (): void => {
    missingAttachmentCount += 1;
  };
  await writeFile({ services, plan, outputPath, onMissingAttachment, ...control });
  return { path: outputPath, mimeType, missingAttachmentCount };
}
