import { getProState, type Entitlement, type ProState } from '@form-kiosk/domain';
import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';
import type { Database } from '../database/createDatabase';
import { getEntitlement } from '../database/entitlement';
import { useServices } from '../services/useServices';

export function buildEntitlementQuery(database: Database): UseSuspenseQueryOptions<Entitlement> {
  return {
    queryKey: ['entitlement'],
    queryFn: () => getEntitlement(database),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

/** The app loads the cached entitlement before its first screen, so this hook never suspends. */
export function useEntitlement(): Entitlement {
  const { database } = useServices();
  return useSuspenseQuery(buildEntitlementQuery(database)).data;
}

export function useProState(): ProState {
  const { clock } = useServices();
  return getProState(useEntitlement(), clock.getTime());
}
