import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { Button, ConfirmDialog, ListRow, spacing } from '../../../ui';
import { signOut } from '../accountOperations';
import { useAccount } from '../../../queries/useAccount';

export function AccountRow(): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const { data: account, isPending } = useAccount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const signOutMutation = useMutation({
    mutationFn: () => signOut(services),
    onSuccess: () => setIsDialogVisible(false),
  });

  function openDialog(): void {
    signOutMutation.reset();
    setIsDialogVisible(true);
  }

  if (isPending) {
    return <ListRow title="" />;
  }
  const action = account
    ? { label: 'Sign out', onPress: openDialog }
    : { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
  return (
    <>
      <ListRow
        title={account?.email ?? 'Not signed in'}
        trailing={<Button variant="text" style={styles.button} {...action} />}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Sign out?"
        message="Pro and cloud AI stop on this device until you sign in again, which needs a connection. Your forms and responses stay here."
        confirmLabel="Sign out"
        isBusy={signOutMutation.isPending}
        error={signOutMutation.isError ? 'Couldn’t sign out. Try again.' : undefined}
        onConfirm={signOutMutation.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });
