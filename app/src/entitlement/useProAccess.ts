import { hasProAccess } from '@form-kiosk/domain';
import { useAppNavigation } from '../navigation/routes';
import { useServices } from '../services/useServices';
import { useEntitlement } from './useEntitlement';

interface ProAccess {
  hasProAccess: boolean;
  /** Runs `action`, or opens the Paywall without Pro. */
  runWithProAccess(action: () => void): void;
}

/** The only gate for Pro features. It reads the cache, so it works offline. */
export function useProAccess(): ProAccess {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const entitlement = useEntitlement();
  return {
    hasProAccess: hasProAccess(entitlement, clock.getTime()),
    runWithProAccess(action) {
      // The grace period may have ended since the last render.
      if (hasProAccess(entitlement, clock.getTime())) {
        action();
      } else {
        navigation.navigate('Paywall');
      }
    },
  };
}
