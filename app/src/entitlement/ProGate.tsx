import type { PropsWithChildren, ReactNode } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { StateView } from '../ui';
import { useProAccess } from './useProAccess';

interface ProGateProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Renders `children` with Pro, and the locked state without it. */
export function ProGate({ title, message, children }: ProGateProps): ReactNode {
  const navigation = useAppNavigation();
  if (useProAccess().hasProAccess) {
    return children;
  }
  const action = { label: 'See Pro', onPress: () => navigation.navigate('Paywall') };
  return <StateView kind="locked" title={title} message={message} action={action} />;
}
