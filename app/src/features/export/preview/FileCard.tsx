import { formatCsvValue, getCellText, type ExportCell } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { formatCount, SummaryCard, type TileShape } from '../../../ui';
import type { ExportFormat, ExportPlan } from '../files/exportPlan';
import { PreviewTable } from './PreviewTable';

const PREVIEW_ROW_COUNT = 2;
const ICON_SHAPES: Record<ExportFormat, TileShape> = {
  csv: 'lines',
  xlsx: 'bars',
  zip: 'signature',
};

export function FileCard({ plan }: { plan: ExportPlan }): ReactNode {
  return (
    <SummaryCard
      shape={ICON_SHAPES[plan.format]}
      title={plan.fileName}
      description={formatContents(plan)}
      note="The file may hold personal details. Share it only with people who need it."
    >
      <PreviewTable rows={listPreviewRows(plan)} />
    </SummaryCard>
  );
}

function formatContents({ format, rowCount, table, attachmentCount }: ExportPlan): string {
  const tableSize = `${formatCount(rowCount, 'row')} · ${formatCount(table.headers.length, 'column')}`;
  return format === 'zip' ? `${tableSize} · ${formatCount(attachmentCount, 'image')}` : tableSize;
}

/** Omits `response_id`, which would fill the width of a phone. */
function listPreviewRows({ format, delimiter, table, sampleRows }: ExportPlan): string[][] {
  const formatCell = (cell: ExportCell): string =>
    format === 'xlsx' ? getCellText(cell) : formatCsvValue(cell, delimiter);
  const rows = [table.headers, ...sampleRows.slice(0, PREVIEW_ROW_COUNT)];
  return rows.map((cells) => cells.slice(1).map(formatCell));
}
