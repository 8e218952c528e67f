import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { deleteResponses } from '../../storage/deleteResponses';
import { ConfirmDialog, formatCount, useSnackbar } from '../../ui';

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
  const countLabel = formatCount(responseIds?.length ?? 0, 'response');
  const deletion = useMutation({
    mutationFn: (ids: string[]) => deleteResponses(services, ids),
    onSuccess() {
      showSnackbar(`${countLabel} deleted`);
      onDismiss();
      onDeleted?.();
    },
  });
  return (
    <ConfirmDialog
      isVisible={responseIds !== undefined}
      title={`Delete ${countLabel}?`}
      message="The answers, with any signatures and photos, will be deleted from this device. You can’t undo this."
      confirmLabel={responseIds?.length === 1 ? 'Delete response' : 'Delete responses'}
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.isError ? 'Couldn’t delete. Nothing was removed.' : undefined}
      onConfirm={() => responseIds && deletion.mutate(responseIds)}
      onDismiss={() => {
        deletion.reset();
        onDismiss();
      }}
    />
  );
}
