import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CancellableTask } from '../../queries/useCancellableTask';
import { Button, type ButtonProps } from '../controls/Button';
import { ActionBar } from '../layout/ActionBar';
import { spacing } from '../theme/tokens';
import { Notice } from './Notice';
import { TaskProgress } from './TaskProgress';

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
