import { isRetentionPaused } from '@form-kiosk/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listRetentionPolicies } from '../../../database/retentionPolicies';
import { useServices } from '../../../services/useServices';

export interface RetentionState {
  formId: string;
  retentionDays: number;
  status: 'on' | 'paused';
}

/** A form without a policy has no element. */
export function useRetentionStates(): UseQueryResult<RetentionState[]> {
  const { database, clock } = useServices();
  return useQuery({
    queryKey: ['retentionStates'],
    async queryFn(): Promise<RetentionState[]> {
      const policies = await listRetentionPolicies(database);
      return policies.map((policy) => ({
        formId: policy.formId,
        retentionDays: policy.retentionDays,
        status: isRetentionPaused(policy, clock.getTime()) ? 'paused' : 'on',
      }));
    },
  });
}
