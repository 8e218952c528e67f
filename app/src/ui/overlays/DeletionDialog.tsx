import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CancellableTask } from '../../queries/useCancellableTask';
import { useDebouncedValue } from '../../useDebouncedValue';
import { TaskProgress } from '../feedback/TaskProgress';
import { spacing } from '../theme/tokens';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

/** Most deletions end sooner, and their progress bar would only flash. */
const PROGRESS_DELAY_MILLISECONDS = 400;

interface DeletionDialogProps extends Omit<ConfirmDialogProps, 'isBusy' | 'error' | 'onAbort'> {
  task: Omit<CancellableTask<unknown>, 'startTask'>;
  errorMessage: string;
}

/** Confirms a deletion and shows its progress. Cancel stops it until it commits. */
export function DeletionDialog(props: DeletionDialogProps): ReactNode {
  const { task, errorMessage, children, ...dialogProps } = props;
  const hasDelayElapsed = useDebouncedValue(task.isRunning, PROGRESS_DELAY_MILLISECONDS);

  function dismissDialog(): void {
    task.clearError();
    props.onDismiss();
  }

  function abortDeletion(): void {
    task.cancelTask();
    props.onDismiss();
  }

  return (
    <ConfirmDialog
      isDestructive
      {...dialogProps}
      isBusy={task.isRunning}
      error={task.error === null ? undefined : errorMessage}
      onDismiss={dismissDialog}
      onAbort={task.isCancellable ? abortDeletion : undefined}
    >
      {task.isRunning && hasDelayElapsed ? (
        <TaskProgress label="Deleting" fraction={task.fraction} style={styles.progress} />
      ) : (
        children
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } });
