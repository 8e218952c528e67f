import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { Notice } from '../../../ui';

export function CloudSignInNotice(): ReactNode {
  const { authProvider } = useServices();
  const navigation = useAppNavigation();
  const { data: isSignedOut } = useQuery({
    queryKey: ['isSignedOut'],
    queryFn: async () => (await authProvider.findAccount()) === undefined,
  });
  if (!isSignedOut) {
    return null;
  }
  return (
    <Notice
      icon="account-outline"
      title="Sign in to use cloud AI"
      message="It needs an account, but not Pro."
      actions={[{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }]}
    />
  );
}
