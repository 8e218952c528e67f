import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CancellableTask } from '../../queries/useCancellableTask';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';
import { ActionBar } from '../layout/ActionBar';
import { spacing } from '../theme/tokens';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { useAnnouncement } from './useAnnouncement';

interface TaskActionBarProps {
  task: Omit<CancellableTask<unknown>, 'startTask'>;
  /** The button that starts the task. */
  action: ButtonProps;
  /** Such as `Exporting`. */
  progressLabel: string;
  errorTitle: string;
  errorMessage: string;
}

/** Shows `action` and the last failure, or progress and Cancel while the task runs. */
export function TaskActionBar(props: TaskActionBarProps): ReactNode {
  const { task, action, progressLabel, errorTitle, errorMessage } = props;
  useAnnouncement(task.isRunning ? progressLabel : undefined);
  if (task.isRunning) {
    return (
      <ActionBar>
        <TaskProgress label={progressLabel} fraction={task.fraction} />
        <Button key="cancel" label="Cancel" isProminent onPress={task.cancelTask} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {task.error !== null && (
        <Notice
          tone="error"
          title={errorTitle}
          message={errorMessage}
          onDismiss={task.clearError}
          style={styles.notice}
        />
      )}
      <Button key="start" variant="filled" isProminent shouldGrow {...action} />
    </ActionBar>
  );
}

function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View style={styles.progress}>
      <View style={styles.progressLabels}>
        <Text variant="labelLarge" style={styles.label}>
          {label}…
        </Text>
        <Text variant="labelLarge" color="onSurfaceVariant">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%' },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.xs, marginRight: spacing.xs },
  progressLabels: { flexDirection: 'row', gap: spacing.xxs },
  label: { flex: 1 },
});
