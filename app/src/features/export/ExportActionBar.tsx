import { XLSX_LIMITS, XlsxLimitError, type XlsxLimit } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useProAccess } from '../../entitlement/useProAccess';
import type { ShareTask } from '../../storage/useShareTask';
import { formatCount, formatNumber, TaskActionBar } from '../../ui';
import type { ExportOptions } from './files/exportPlan';

const XLSX_LIMIT_MESSAGES: Record<XlsxLimit, string> = {
  rowCount: `Excel holds up to ${formatNumber(XLSX_LIMITS.rowCount)} rows. Choose fewer dates, or CSV.`,
  columnCount: `Excel holds up to ${formatNumber(XLSX_LIMITS.columnCount)} columns. Choose one version, or CSV.`,
  cellLength: `An answer is over Excel’s ${formatNumber(XLSX_LIMITS.cellLength)} characters. Choose CSV to keep all of it.`,
  partByteCount: 'It would be too large for Excel. Choose fewer dates, or CSV.',
};

interface ExportActionBarProps {
  options: ExportOptions;
  rowCount: number;
  task: ShareTask<ExportOptions>;
}

export function ExportActionBar({ options, rowCount, task }: ExportActionBarProps): ReactNode {
  const { runWithProAccess } = useProAccess();
  return (
    <TaskActionBar
      task={task}
      warning={task.warning}
      action={{
        label: rowCount === 0 ? 'Export' : `Export ${formatCount(rowCount, 'response')}`,
        icon: 'tray-arrow-up',
        isDisabled: rowCount === 0,
        onPress: () => runWithProAccess(() => task.startTask(options)),
      }}
      progressLabel="Exporting"
      errorTitle="Couldn’t export the file"
      errorMessage={getErrorMessage(task.error)}
    />
  );
}

function getErrorMessage(error: Error | null): string {
  return error instanceof XlsxLimitError
    ? XLSX_LIMIT_MESSAGES[error.limit]
    : 'Your responses are safe. Free some storage and try again.';
}
