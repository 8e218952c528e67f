import { useState } from 'react';
import { useCancellableTask } from '../queries/useCancellableTask';
import type { CancellableTask, TaskControl } from '../queries/useCancellableTask';
import { formatCount, useSnackbar, type TaskWarning } from '../ui';
import type { ShareResult } from './shareTemporaryFile';

export interface ShareTask<TInput> extends CancellableTask<TInput> {
  /** Defined if the last shared file lacks attachments. */
  warning: TaskWarning | undefined;
}

/** A task that writes a file and opens the share sheet. */
export function useShareTask<TInput>(
  successMessage: string,
  shareFile: (input: TInput, control: TaskControl) => Promise<ShareResult>,
): ShareTask<TInput> {
  const showSnackbar = useSnackbar();
  const [missingCount, setMissingCount] = useState(0);
  const task = useCancellableTask({
    runTask(input: TInput, control) {
      setMissingCount(0);
      return shareFile(input, control);
    },
    onSuccess({ outcome, missingAttachmentCount }) {
      if (outcome !== 'shared') {
        return;
      }
      setMissingCount(missingAttachmentCount);
      if (missingAttachmentCount === 0) {
        showSnackbar(successMessage);
      }
    },
  });
  const warning = {
    title: `${successMessage} without ${formatCount(missingCount, 'image')}`,
    message: `${missingCount === 1 ? 'The image is' : 'The images are'} no longer on this device. Everything else is in the file.`,
    onDismiss: () => setMissingCount(0),
  };
  return { ...task, warning: missingCount > 0 ? warning : undefined };
}
