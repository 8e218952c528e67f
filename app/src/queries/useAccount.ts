import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../services/account';
import { useServices } from '../services/useServices';

/** The data is null while signed out. */
export function useAccount(): UseQueryResult<Account | null> {
  const { authProvider } = useServices();
  return useQuery({
    queryKey: ['account'],
    queryFn: async () => (await authProvider.findAccount()) ?? null,
  });
}
