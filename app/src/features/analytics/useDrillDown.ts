import type { ResponseFilter, ResponseQuery } from '@form-kiosk/domain';
import { useAppNavigation } from '../../navigation/routes';

type DrillDown = (barLabel: string, criteria: Partial<ResponseQuery>) => void;

/** Returns a function that opens the responses within `filter` that also match `criteria`. */
export function useDrillDown(filter: ResponseFilter, chartTitle: string): DrillDown {
  const { navigate } = useAppNavigation();
  return (barLabel, criteria) =>
    navigate('MatchingResponses', { chartTitle, barLabel, query: { ...filter, ...criteria } });
}
