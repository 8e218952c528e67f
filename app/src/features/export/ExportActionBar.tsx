import { XLSX_LIMITS, XlsxLimitError, type XlsxLimit } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProAccess } from '../../entitlement/useProAccess';
import type { CancellableTask } from '../../queries/useCancellableTask';
import {
  ActionBar,
  Button,
  formatCount,
  formatNumber,
  Notice,
  ProgressBar,
  spacing,
  Text,
  useAnnouncement,
} from '../../ui';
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
  task: CancellableTask<ExportOptions>;
}

export function ExportActionBar({ options, rowCount, task }: ExportActionBarProps): ReactNode {
  const { runWithProAccess } = useProAccess();
  useAnnouncement(task.isRunning ? 'Exporting' : undefined);
  if (task.isRunning) {
    return (
      <ActionBar>
        <ExportProgress fraction={task.fraction} />
        <Button key="cancel" label="Cancel" isProminent onPress={task.cancelTask} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {task.error !== null && (
        <Notice
          tone="error"
          title="Couldn’t export the file"
          message={getErrorMessage(task.error)}
          onDismiss={task.clearError}
          style={styles.notice}
        />
      )}
      <Button
        key="export"
        label={rowCount === 0 ? 'Export' : `Export ${formatCount(rowCount, 'response')}`}
        icon="tray-arrow-up"
        variant="filled"
        isProminent
        shouldGrow
        isDisabled={rowCount === 0}
        onPress={() => runWithProAccess(() => task.startTask(options))}
      />
    </ActionBar>
  );
}

function ExportProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <View style={styles.progress}>
      <View style={styles.progressLabels}>
        <Text variant="labelLarge">Exporting…</Text>
        <Text variant="labelLarge" color="onSurfaceVariant" style={styles.percentage}>
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label="Export progress" fraction={fraction} />
    </View>
  );
}

function getErrorMessage(error: Error): string {
  return error instanceof XlsxLimitError
    ? XLSX_LIMIT_MESSAGES[error.limit]
    : 'Your responses are safe. Free some storage and try again.';
}

const styles = StyleSheet.create({
  notice: { width: '100%' },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.xs, marginRight: spacing.xs },
  progressLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  percentage: { fontVariant: ['tabular-nums'] },
});
