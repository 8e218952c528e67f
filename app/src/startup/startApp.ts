import type { QueryClient } from '@tanstack/react-query';
import { NewerDatabaseError } from '../database/openDatabase';
import { buildEntitlementQuery } from '../entitlement/useEntitlement';
import { syncEntitlement } from '../entitlement/useEntitlementSync';
import { logError } from '../logError';
import { STARTUP_TASKS } from '../navigation/startupTasks';
import { createQueryClient } from '../queries/createQueryClient';
import { buildPreferencesQuery } from '../queries/usePreferences';
import { openAppServices, type AppServices } from '../services/AppServices';
import type { Services } from '../services/Services';

export type StartupFailure = 'newer_database' | 'unreadable_database';

export type StartupResult =
  | { status: 'started'; appServices: AppServices; queryClient: QueryClient }
  | { status: 'failed'; failure: StartupFailure };

export async function startApp(services: Services): Promise<StartupResult> {
  try {
    const appServices = await openAppServices(services);
    const queryClient = createQueryClient();
    // The launch never waits for the network.
    void syncEntitlement(appServices, queryClient);
    await runStartupTasks(appServices);
    await queryClient.fetchQuery(buildPreferencesQuery(appServices.database));
    await queryClient.fetchQuery(buildEntitlementQuery(appServices.database));
    return { status: 'started', appServices, queryClient };
  } catch (error) {
    logError('Startup failed', error);
    const isNewer = error instanceof NewerDatabaseError;
    return { status: 'failed', failure: isNewer ? 'newer_database' : 'unreadable_database' };
  }
}

/** A failed task does not block the launch, so that a full device can still be cleaned up. */
async function runStartupTasks(appServices: AppServices): Promise<void> {
  for (const task of STARTUP_TASKS) {
    await task(appServices).catch((error: unknown) => logError('Startup task failed', error));
  }
}
