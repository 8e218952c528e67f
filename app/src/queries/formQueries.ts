import type { Form, FormVersion, KioskSettings } from '@form-kiosk/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { findForm } from '../database/forms';
import { listFormSummaries, type FormSummary } from '../database/formSummaries';
import { listFormVersions } from '../database/formVersions';
import { getKioskSettings } from '../database/kioskSettings';
import { getCurrentDate } from '../services/Clock';
import { useServices } from '../services/useServices';

export function useFormSummaries(): UseQueryResult<FormSummary[]> {
  const { database, clock } = useServices();
  return useQuery({
    queryKey: ['formSummaries'],
    queryFn: () => listFormSummaries(database, getCurrentDate(clock)),
  });
}

/** The data is null for a form that has not been saved yet. */
export function useForm(formId: string): UseQueryResult<Form | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['form', formId],
    queryFn: async () => (await findForm(database, formId)) ?? null,
  });
}

export function useFormVersions(formId: string): UseQueryResult<FormVersion[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['formVersions', formId],
    queryFn: () => listFormVersions(database, formId),
  });
}

export function useKioskSettings(formId: string): UseQueryResult<KioskSettings> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['kioskSettings', formId],
    queryFn: () => getKioskSettings(database, formId),
  });
}
