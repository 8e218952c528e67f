import { createContext } from 'react';
import { useRequiredContext } from '../../useRequiredContext';
import type { ResponseWriter } from './session/ResponseWriter';

interface KioskMode {
  /** True from an exit until the next launch. */
  hasExited: boolean;
  responseWriter: ResponseWriter;
  enterKiosk(formId: string): Promise<void>;
  exitKiosk(): Promise<void>;
}

export const KioskModeContext = createContext<KioskMode | undefined>(undefined);

export function useKioskMode(): KioskMode {
  return useRequiredContext(KioskModeContext, 'KioskModeContext');
}
