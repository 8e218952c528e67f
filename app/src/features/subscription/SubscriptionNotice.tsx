import { useState, type ReactNode } from 'react';
import { useEntitlement } from '../../entitlement/useEntitlement';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../../ui';
import { useProDescription } from './useProDescription';

/** Appears on the Forms list while the session or the subscription needs the admin's attention. */
export function SubscriptionNotice(): ReactNode {
  const navigation = useAppNavigation();
  const { isSessionExpired } = useEntitlement();
  const { status, title, message, actionLabel } = useProDescription();
  const [dismissedStatus, setDismissedStatus] = useState<typeof status>();

  if (isSessionExpired) {
    return (
      <Notice
        tone="warning"
        title="You’ve been signed out"
        message="Sign in to keep your subscription up to date."
        actions={[{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }]}
      />
    );
  }
  if (status === 'free' || status === 'active' || status === dismissedStatus) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={title}
      message={message}
      actions={[{ label: actionLabel, onPress: () => navigation.navigate('Paywall') }]}
      onDismiss={() => setDismissedStatus(status)}
    />
  );
}
