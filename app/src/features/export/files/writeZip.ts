import { buildAttachmentName } from '@form-kiosk/domain';
import { groupBy } from 'es-toolkit';
import { listExportAttachments } from '../../../database/exportRecords';
import { createStepControl } from '../../../queries/taskProgress';
import { resolveDataPath } from '../../../storage/attachments';
import type { ExportJob } from './ExportJob';
import { forEachRecordPage } from './forEachRecordPage';
import { writeCsv } from './writeCsv';

/** Writes an archive of the CSV and an `images` directory with the signatures and photos. */
export async function writeZip(job: ExportJob): Promise<void> {
  const { services, plan, outputPath } = job;
  const stagingDirectory = outputPath.replace(/\.zip$/, '');
  const csvPath = `${stagingDirectory}/${plan.fileName.replace(/\.zip$/, '.csv')}`;

  await services.files.createDirectory(stagingDirectory);
  await writeCsv({ ...job, outputPath: csvPath, ...createStepControl(job, 0, 0.2) });
  if (plan.attachmentCount > 0) {
    await copyAttachments({
      ...job,
      outputPath: `${stagingDirectory}/images`,
      ...createStepControl(job, 0.2, 0.6),
    });
  }
  await services.archiver.createArchive({
    archivePath: outputPath,
    directory: stagingDirectory,
    ...createStepControl(job, 0.6, 1),
  });
  await services.files.deletePath(stagingDirectory);
}

/** Skips a missing file, so that one lost image does not prevent the export of the others. */
async function copyAttachments(job: ExportJob): Promise<void> {
  const { database, files } = job.services;
  await files.createDirectory(job.outputPath);
  await forEachRecordPage(job, async (records) => {
    const attachments = await listExportAttachments(
      database,
      records.map(({ id }) => id),
    );
    const attachmentsByResponseId = groupBy(attachments, ({ responseId }) => responseId);
    for (const record of records) {
      for (const attachment of attachmentsByResponseId[record.id] ?? []) {
        job.signal.throwIfAborted();
        const sourcePath = resolveDataPath(files, attachment.attachmentPath);
        const fileName = buildAttachmentName(job.plan.table, record, attachment);
        if (await files.hasPath(sourcePath)) {
          await files.copyFile(sourcePath, `${job.outputPath}/${fileName}`);
        } else {
          job.onMissingAttachment();
        }
      }
    }
  });
}
