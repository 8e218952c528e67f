import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CancellableTask } from '../../queries/useCancellableTask';
import { Button, type ButtonProps } from '../controls/Button';
import { ActionBar } from '../layout/ActionBar';
import { spacing } from '../theme/tokens';
import { Notice } from './Notice';
import { TaskProgress } from './TaskProgress';
import { useAnnouncement } from './useAnnouncement';

export interface TaskWarning {
  title: string;
  message: string;
  onDismiss(): void;
}

interface TaskActionBarProps {
  task: Omit<CancellableTask<unknown>, 'startTask'>;
  /** Qualifies the success of the last run. */
  warning?: TaskWarning;
  /** The button that starts the task. */
  action: ButtonProps;
  /** Such as `Exporting`. */
  progressLabel: string;
  errorTitle: string;
  errorMessage: string;
}

/** Shows `action` and the last failure, or progress and Cancel while the task runs. */
export function TaskActionBar(props: TaskActionBarProps): ReactNode {
  const { task, warning, action, progressLabel, errorTitle, errorMessage } = props;
  useAnnouncement(warning?.title);
  if (task.isRunning) {
    return (
      <ActionBar>
        <TaskProgress label={progressLabel} fraction={task.fraction} style={styles.progress} />
        <Button key="cancel" label="Cancel" isProminent onPress={task.cancelTask} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {warning !== undefined && <Notice tone="warning" {...warning} style={styles.notice} />}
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

const styles = StyleSheet.create({
  notice: { width: '100%' },
  progress: { flex: 1, justifyContent: 'center', marginRight: spacing.xs },
});
