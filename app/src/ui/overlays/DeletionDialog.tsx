import type { ReactNode } from 'react';
import type { CancellableTask } from '../../queries/useCancellableTask';
import { useDebouncedValue } from '../../useDebouncedValue';
import { ProgressBar } from '../feedback/ProgressBar';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { buildConfirmationProps, type ConfirmDialogProps } from './ConfirmDialog';
import { Dialog } from './Dialog';

/** Most deletions end sooner, and their progress bar would only flash. */
const PROGRESS_DELAY_MILLISECONDS = 400;

interface DeletionDialogProps extends Omit<ConfirmDialogProps, 'isBusy' | 'error'> {
  task: Omit<CancellableTask<unknown>, 'startTask'>;
  errorMessage: string;
}

/** Confirms a deletion, then shows its progress. Both states share one mounted `Dialog`. */
export function DeletionDialog({ task, errorMessage, ...props }: DeletionDialogProps): ReactNode {
  const hasDelayElapsed = useDebouncedValue(task.isRunning, PROGRESS_DELAY_MILLISECONDS);
  const isProgressVisible = props.isVisible && task.isRunning && hasDelayElapsed;
  useAnnouncement(isProgressVisible ? 'Deleting' : undefined);

  function dismissConfirmation(): void {
    task.clearError();
    props.onDismiss();
  }

  function cancelDeletion(): void {
    if (task.isCancellable) {
      task.cancelTask();
      props.onDismiss();
    }
  }

  if (isProgressVisible) {
    return (
      <Dialog
        isVisible
        title="Deleting…"
        message={
          task.isCancellable
            ? 'If you cancel now, nothing is removed.'
            : 'Finishing up. Keep the app open.'
        }
        actions={[{ label: 'Cancel', isDisabled: !task.isCancellable, onPress: cancelDeletion }]}
        onDismiss={cancelDeletion}
      >
        <ProgressBar label="Deleting" fraction={task.fraction} />
      </Dialog>
    );
  }
  const confirmationProps = buildConfirmationProps({
    isDestructive: true,
    ...props,
    isBusy: task.isRunning,
    error: task.error === null ? undefined : errorMessage,
    onDismiss: dismissConfirmation,
  });
  return <Dialog {...confirmationProps} />;
}
