import type { LocalDate, ResponseQuery } from '@form-kiosk/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { countResponsesByDate } from '../database/responseSearch';
import { useServices } from '../services/useServices';

export interface ResponseCounts {
  totalCount: number;
  countsByDate: Record<LocalDate, number>;
}

export function useResponseCounts(
  query: ResponseQuery,
  isEnabled = true,
): UseQueryResult<ResponseCounts> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['responseCounts', query],
    async queryFn() {
      const rows = await countResponsesByDate(database, query);
      return {
        totalCount: sumBy(rows, (row) => row.count),
        countsByDate: Object.fromEntries(rows.map((row) => [row.localDate, row.count])),
      };
    },
    enabled: isEnabled,
  });
}
