import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { deleteKioskPin } from '../../../database/kioskPins';
import { useServices } from '../../../services/useServices';
import { Button, ConfirmDialog, Icon, ListRow, Switch } from '../../../ui';
import { SetPinDialog } from '../pin/SetPinDialog';
import { SetupSection } from './SetupSection';

export function ExitPinSection({ formId, hasPin }: { formId: string; hasPin: boolean }): ReactNode {
  const { database } = useServices();
  const [openDialog, setOpenDialog] = useState<'set' | 'remove'>();
  const removal = useMutation({
    mutationFn: () => deleteKioskPin(database, formId),
    onSuccess: () => setOpenDialog(undefined),
  });

  function closeDialog(): void {
    setOpenDialog(undefined);
    removal.reset();
  }

  return (
    <SetupSection
      title="Exit PIN"
      description="To leave the kiosk, hold the top-right corner for 3 seconds."
      trailing={
        <Switch
          label="Exit PIN"
          value={hasPin || openDialog === 'set'}
          onChange={(isOn) => setOpenDialog(isOn ? 'set' : 'remove')}
        />
      }
    >
      {hasPin && (
        <ListRow
          leading={<Icon name="shield-check" size={24} color="primary" />}
          title="A PIN is set"
          description="After a restart, the app reopens in the kiosk."
          trailing={<Button label="Change PIN" onPress={() => setOpenDialog('set')} />}
        />
      )}
      <SetPinDialog
        formId={formId}
        isVisible={openDialog === 'set'}
        onCancel={closeDialog}
        onComplete={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'remove'}
        onDismiss={closeDialog}
        title="Remove the exit PIN?"
        message="Anyone will be able to leave the kiosk and read your responses."
        confirmLabel="Remove PIN"
        isDestructive
        isBusy={removal.isPending}
        error={removal.isError ? 'Couldn’t remove the PIN. Try again.' : undefined}
        onConfirm={removal.mutate}
      />
    </SetupSection>
  );
}
