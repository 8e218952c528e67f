import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recordObservedTime } from '../database/entitlement';
import { logError } from '../logError';
import type { AppServices } from '../services/AppServices';
import { useServices } from '../services/useServices';
import { useAppStateChange } from '../useAppStateChange';
import { refreshEntitlement } from './refreshEntitlement';
import { buildEntitlementQuery } from './useEntitlement';

/** A kiosk can stay in the foreground for longer than a paid period. */
const SYNC_INTERVAL_MILLISECONDS = 60 * 60 * 1000;

/** Records the device's time, refreshes the entitlement and updates the screens. Never rejects. */
export async function syncEntitlement(
  services: AppServices,
  queryClient: QueryClient,
  { shouldRefresh = true } = {},
): Promise<void> {
  const { database, clock } = services;
  try {
    await recordObservedTime(database, clock.getTime());
    if (shouldRefresh) {
      await refreshEntitlement(services);
    }
    await queryClient.invalidateQueries(buildEntitlementQuery(database));
  } catch (error) {
    logError('Synchronizing the entitlement failed', error);
  }
}

export function useEntitlementSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  // Leaving the app records the time too, because that precedes any change of the device's date.
  useAppStateChange((status) => {
    void syncEntitlement(services, queryClient, { shouldRefresh: status === 'active' });
  });

  useEffect(() => {
    const timer = setInterval(
      () => void syncEntitlement(services, queryClient),
      SYNC_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, [services, queryClient]);
}
