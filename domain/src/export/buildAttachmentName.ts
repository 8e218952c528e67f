import { getLocalDate } from '../time';
import type { ExportRecord, ExportTable } from './buildExportTable';
import { buildSlug } from './buildFileName';
import { getColumnName } from './getColumnName';

/** Keeps the name under 255 bytes, and an extracted path under the 260 characters of Windows. */
const MAX_HEADER_LENGTH = 30;

export interface ExportAttachment {
  questionId: string;
  attachmentPath: string;
}

/** Returns `<date>_<response_id>_<column letter>-<header>.png`, which identifies one CSV cell. */
export function buildAttachmentName(
  table: ExportTable,
  record: ExportRecord,
  { questionId, attachmentPath }: ExportAttachment,
): string {
  const columnIndex = table.getColumnIndex(questionId);
  const header = buildSlug(table.headers[columnIndex] ?? '', MAX_HEADER_LENGTH);
  const date = getLocalDate(record.submittedAt, record.utcOffsetMinutes);
  const extension = attachmentPath.slice(attachmentPath.lastIndexOf('.'));
  return `${date}_${record.id}_${getColumnName(columnIndex)}-${header}${extension}`;
}
