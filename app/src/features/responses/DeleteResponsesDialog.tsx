import type { ReactNode } from 'react';
import { useCancellableTask } from '../../queries/useCancellableTask';
import { useServices } from '../../services/useServices';
import { deleteResponses } from '../../storage/deleteResponses';
import { DeletionDialog, formatCount, useSnackbar } from '../../ui';

const ERROR_MESSAGE = 'Couldn’t delete. Nothing was removed.';
const BULK_ERROR_MESSAGE = `${ERROR_MESSAGE} If storage is full, delete fewer at a time.`;

interface DeleteResponsesDialogProps {
  /** The dialog is visible while it is defined. */
  responseIds: string[] | undefined;
  onDismiss(): void;
  /** Called before the queries refetch. */
  onDeleted?(): void;
}

export function DeleteResponsesDialog(props: DeleteResponsesDialogProps): ReactNode {
  const { responseIds, onDismiss, onDeleted } = props;
  const services = useServices();
  const showSnackbar = useSnackbar();
  const isSingleResponse = responseIds?.length === 1;
  const countLabel = formatCount(responseIds?.length ?? 0, 'response');
  const deletion = useCancellableTask({
    runTask: (ids: string[], control) => deleteResponses(services, ids, control),
    onSuccess() {
      showSnackbar(`${countLabel} deleted`);
      onDismiss();
      onDeleted?.();
    },
  });
  return (
    <DeletionDialog
      isVisible={responseIds !== undefined}
      title={`Delete ${countLabel}?`}
      message="The answers, with any signatures and photos, will be deleted from this device. You can’t undo this."
      confirmLabel={isSingleResponse ? 'Delete response' : 'Delete responses'}
      task={deletion}
      errorMessage={isSingleResponse ? ERROR_MESSAGE : BULK_ERROR_MESSAGE}
      onConfirm={() => responseIds && deletion.startTask(responseIds)}
      onDismiss={onDismiss}
    />
  );
}
