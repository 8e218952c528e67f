import { queryOptions, useMutation, useSuspenseQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseSuspenseQueryOptions } from '@tanstack/react-query';
import type { Database } from '../database/createDatabase';
import { getPreferences, updatePreferences, type Preferences } from '../database/preferences';
import { useServices } from '../services/useServices';

export function buildPreferencesQuery(
  database: Database,
): UseSuspenseQueryOptions<Preferences, Error, Preferences, string[]> {
  return queryOptions({
    queryKey: ['preferences'],
    queryFn: () => getPreferences(database),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** The app loads the preferences before its first screen, so this hook never suspends. */
export function usePreferences(): Preferences {
  const { database } = useServices();
  return useSuspenseQuery(buildPreferencesQuery(database)).data;
}

export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { database } = useServices();
  return useMutation({ mutationFn: (changes) => updatePreferences(database, changes) });
}
