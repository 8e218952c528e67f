import type { RetentionPolicy } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useCancellableTask } from '../../../queries/useCancellableTask';
import { useServices } from '../../../services/useServices';
import { DeletionDialog, formatCount, useSnackbar, type DismissibleProps } from '../../../ui';
import { confirmRetentionPolicy } from './runRetention';
import type { RetentionPreview } from './useRetentionForm';

interface ConfirmRetentionDialogProps extends DismissibleProps {
  preview: RetentionPreview;
}

export function ConfirmRetentionDialog(props: ConfirmRetentionDialogProps): ReactNode {
  const { preview, ...dialogProps } = props;
  const services = useServices();
  const showSnackbar = useSnackbar();
  const confirmation = useCancellableTask({
    runTask: (policy: RetentionPolicy, control) =>
      confirmRetentionPolicy(services, policy, control),
    onSuccess() {
      showSnackbar('Auto-delete is on');
      props.onDismiss();
    },
  });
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
    <DeletionDialog
      {...dialogProps}
      {...texts}
      isDestructive={preview.expiredCount > 0}
      task={confirmation}
      errorMessage="Couldn’t save auto-delete. Try again."
      onConfirm={() => confirmation.startTask(preview.policy)}
    />
  );
}
