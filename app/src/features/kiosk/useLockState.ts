import { useQuery } from '@tanstack/react-query';
import type { LockState } from '../../services/KioskDevice';
import { useServices } from '../../services/useServices';

const POLL_INTERVAL_MILLISECONDS = 2_000;

/** Polls the system's single-app lock, because Android reports no change events. */
export function useLockState(): LockState {
  const { kioskDevice } = useServices();
  const { data = 'unlocked' } = useQuery({
    queryKey: ['lockState'],
    queryFn: () => kioskDevice.getLockState(),
    refetchInterval: POLL_INTERVAL_MILLISECONDS,
  });
  return data;
}
