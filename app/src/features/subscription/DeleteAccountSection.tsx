import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { ConfirmDialog, Icon, ListRow, ListSection, useSnackbar } from '../../ui';
import { deleteAccount } from './accountOperations';
import { FailureNotice } from './FailureNotice';
import { findRequestFailure } from './requestFailure';
import { useAccount } from '../../queries/useAccount';

export function DeleteAccountSection(): ReactNode {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const account = useAccount().data;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess(result) {
      if (result.status === 'succeeded') {
        setIsDialogVisible(false);
        showSnackbar('Account deleted');
      }
    },
  });

  function openDialog(): void {
    deletion.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      {account && (
        <ListSection title="Your account">
          <ListRow
            title="Delete account"
            description="Removes your email and subscription."
            trailing={<Icon name="account-remove-outline" color="error" />}
            isDestructive
            onPress={openDialog}
          />
        </ListSection>
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete your account?"
        message="This signs out all your devices and ends Pro, including time you’ve paid for. Forms and responses stay on this device. You can’t undo this."
        confirmLabel="Delete account"
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={deletion.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <FailureNotice
          title="Can’t delete your account now"
          failure={findRequestFailure(deletion)}
        />
      </ConfirmDialog>
    </>
  );
}
