import { getRetentionCutoff, parseRetentionDays } from '@form-kiosk/domain';
import type { RetentionPolicy } from '@form-kiosk/domain';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { countExpiredResponses, deleteRetentionPolicy } from '../../../database/retentionPolicies';
import type { AppServices } from '../../../services/AppServices';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';

const DEFAULT_RETENTION_DAYS = 90;

/** What `policy` deletes if the admin confirms it. */
export interface RetentionPreview {
  policy: RetentionPolicy;
  expiredCount: number;
}

interface RetentionFormState {
  daysText: string;
  setDaysText(text: string): void;
  isDaysTextValid: boolean;
  previewQuery: UseQueryResult<RetentionPreview>;
  deactivation: UseMutationResult<void, Error, void>;
}

export function useRetentionForm(formId: string, storedDays?: number): RetentionFormState {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [daysText, setDaysText] = useState(String(storedDays ?? DEFAULT_RETENTION_DAYS));
  const days = parseRetentionDays(daysText);

  return {
    daysText,
    setDaysText,
    isDaysTextValid: days !== undefined,
    previewQuery: useQuery({
      queryKey: ['retentionPreview', formId, days],
      queryFn: days === undefined ? skipToken : () => loadPreview(services, formId, days),
      placeholderData: keepPreviousData,
    }),
    deactivation: useMutation({
      mutationFn: () => deleteRetentionPolicy(services.database, formId),
      onSuccess: () => showSnackbar('Auto-delete is off'),
    }),
  };
}

async function loadPreview(
  { database, clock }: AppServices,
  formId: string,
  retentionDays: number,
): Promise<RetentionPreview> {
  const now = clock.getTime();
  const cutoff = getRetentionCutoff(retentionDays, now);
  return {
    policy: { formId, retentionDays, lastRunAt: now },
    expiredCount: await countExpiredResponses(database, formId, cutoff),
  };
}
