import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { logError } from '../../../logError';
import { useServices } from '../../../services/useServices';
import { runRetention } from './runRetention';

const RUN_INTERVAL_MILLISECONDS = 5 * 60 * 1_000;

/** Applies the retention policies for as long as the app is open, in the kiosk too. */
export function usePeriodicRetention(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function runAndRefetch(): Promise<void> {
      const { deletedCount, pausedPolicyCount } = await runRetention(services);
      if (deletedCount > 0 || pausedPolicyCount > 0) {
        void queryClient.invalidateQueries();
      }
    }

    const interval = setInterval(() => {
      services.temporaryDirectoryLock
        .runExclusiveIfIdle(runAndRefetch)
        .catch((error: unknown) => logError('Retention failed', error));
    }, RUN_INTERVAL_MILLISECONDS);
    return () => clearInterval(interval);
  }, [services, queryClient]);
}
