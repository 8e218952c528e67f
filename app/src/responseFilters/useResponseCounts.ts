import type { LocalDate, ResponseQuery } from '@form-kiosk/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { countResponsesByDate } from '../database/responseSearch';
import { useServices } from '../services/useServices';

export interface ResponseCounts {
  totalCount: number;
  countsByDate: Record<LocalDate, number>;
}

/** While `query` changes or `isEnabled` is false, the data is that of the previous query. */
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
    placeholderData: keepPreviousData,
  });
}
