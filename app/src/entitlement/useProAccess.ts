import { useQuery } from '@tanstack/react-query';
import { useAppNavigation } from '../navigation/routes';
import { useServices } from '../services/useServices';

interface ProAccess {
  hasProAccess: boolean;
  /** Runs `action`, or opens the Paywall without Pro. */
  runWithProAccess(action: () => void): void;
}

export function useProAccess(): ProAccess {
  const { billingProvider } = useServices();
  const navigation = useAppNavigation();
  const { data } = useQuery({
    queryKey: ['entitlement'],
    queryFn: () => billingProvider.fetchEntitlement(),
  });
  const hasProAccess = data?.status === 'succeeded' && data.value.active;
  return {
    hasProAccess,
    runWithProAccess: (action) => (hasProAccess ? action() : navigation.navigate('Paywall')),
  };
}
