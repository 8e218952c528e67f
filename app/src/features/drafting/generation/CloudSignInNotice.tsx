import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { Notice } from '../../../ui';
import { useAccount } from '../../../queries/useAccount';

export function CloudSignInNotice(): ReactNode {
  const navigation = useAppNavigation();
  const isSignedOut = useAccount().data === null;
  if (!isSignedOut) {
    return null;
  }
  return (
    <Notice
      icon="account-outline"
      title="Sign in to use cloud AI"
      message="A free account is enough."
      actions={[{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }]}
    />
  );
}
