import { useEffect } from 'react';
import { logError } from '../../../logError';
import { useServices } from '../../../services/useServices';
import { purgeExpiredDrafts } from './purgeExpiredDrafts';

const PURGE_INTERVAL_MILLISECONDS = 60 * 60 * 1_000;

/** A kiosk can run for longer than the drafts' retention period without a launch. */
export function usePeriodicDraftPurge(): void {
  const services = useServices();
  useEffect(() => {
    const interval = setInterval(() => {
      purgeExpiredDrafts(services).catch((error: unknown) =>
        logError('Purging drafts failed', error),
      );
    }, PURGE_INTERVAL_MILLISECONDS);
    return () => clearInterval(interval);
  }, [services]);
}
