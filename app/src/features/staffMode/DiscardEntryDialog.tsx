import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui';

interface DiscardEntryDialogProps {
  isVisible: boolean;
  onDiscard(): Promise<void>;
  onDiscarded(): void;
  onDismiss(): void;
}

export function DiscardEntryDialog(props: DiscardEntryDialogProps): ReactNode {
  const deletion = useMutation({ mutationFn: props.onDiscard });
  return (
    <ConfirmDialog
      isVisible={props.isVisible}
      title="Discard this entry?"
      message="Its answers and photos will be deleted from this device. You can’t undo this."
      confirmLabel="Discard entry"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.isError ? 'Couldn’t discard the entry. Nothing was removed.' : undefined}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: props.onDiscarded })}
      onDismiss={() => {
        deletion.reset();
        props.onDismiss();
      }}
    />
  );
}
