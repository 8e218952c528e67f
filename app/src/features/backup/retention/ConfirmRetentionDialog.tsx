import type { ReactNode } from 'react';
import { ConfirmDialog, formatCount, type DismissibleProps } from '../../../ui';
import type { RetentionPreview } from './useRetentionForm';

interface ConfirmRetentionDialogProps extends DismissibleProps {
  preview: RetentionPreview;
  isBusy: boolean;
  hasFailed: boolean;
  onConfirm(): void;
}

export function ConfirmRetentionDialog(props: ConfirmRetentionDialogProps): ReactNode {
  const { preview, hasFailed, ...dialogProps } = props;
  const age = formatCount(preview.policy.retentionDays, 'day');
  const expiredResponses = formatCount(preview.expiredCount, 'response');
  const texts =
    preview.expiredCount > 0
      ? {
          title: `Delete ${expiredResponses} now?`,
          message: `Every response older than ${age} is deleted, now and from now on. You can’t undo this.`,
          confirmLabel: `Delete ${expiredResponses}`,
        }
      : {
          title: `Delete responses after ${age}?`,
          message: `No response is that old yet. Each one is deleted once it is, and you can’t undo that.`,
          confirmLabel: 'Confirm',
        };
  return (
    <ConfirmDialog
      {...dialogProps}
      {...texts}
      isDestructive={preview.expiredCount > 0}
      error={hasFailed ? 'Couldn’t save auto-delete. Try again.' : undefined}
    />
  );
}
