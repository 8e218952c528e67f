import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listAiDraftSessions, type AiDraftSession } from '../../../database/aiDraftSessions';
import { logError } from '../../../logError';
import { useServices } from '../../../services/useServices';
import { purgeExpiredDrafts } from './purgeExpiredDrafts';

const MAX_LISTED_DRAFT_COUNT = 10;

export function useRecentDrafts(): UseQueryResult<AiDraftSession[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['recentDrafts'],
    async queryFn() {
      // The app can run for weeks without the restart that also purges.
      await purgeExpiredDrafts(services).catch((error: unknown) =>
        logError('Purging drafts failed', error),
      );
      return listAiDraftSessions(services.database, MAX_LISTED_DRAFT_COUNT);
    },
  });
}
