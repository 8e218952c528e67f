import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { logError } from '../../../logError';
import { usePreferences } from '../../../queries/usePreferences';
import type { ModelAvailability, OnDeviceModel } from '../../../services/DraftEngine';
import { useServices } from '../../../services/useServices';
import { useAppStateChange } from '../../../useAppStateChange';

const DOWNLOAD_POLL_INTERVAL_MILLISECONDS = 3_000;

export function useModelAvailability(): UseQueryResult<ModelAvailability> {
  const { onDeviceModel } = useServices();
  const { hasAndroidModelConsent } = usePreferences();
  const query = useQuery({
    queryKey: ['modelAvailability', hasAndroidModelConsent],
    queryFn: () => checkAvailability(onDeviceModel, hasAndroidModelConsent),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data === 'downloading' && DOWNLOAD_POLL_INTERVAL_MILLISECONDS,
  });
  // The admin may have turned the model on in the system's settings.
  useAppStateChange((status) => {
    if (status === 'active') {
      void query.refetch();
    }
  });
  return query;
}

async function checkAvailability(
  model: OnDeviceModel,
  hasConsent: boolean,
): Promise<ModelAvailability> {
  // ML Kit cannot be stopped once started, so after a withdrawn consent it gets no further call.
  if (Platform.OS === 'android' && !hasConsent) {
    return 'consent_required';
  }
  try {
    if (hasConsent) {
      await model.initializeModel();
    }
    return await model.getAvailability();
  } catch (error) {
    logError('Checking the model availability failed', error);
    return 'not_ready';
  }
}
