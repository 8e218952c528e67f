import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

/** Checks Pro, unpublished edits and the PIN, asking the admin where needed, then starts the kiosk. */
export type LaunchKiosk = (formId: string) => void;

export const LaunchKioskContext = createContext<LaunchKiosk | undefined>(undefined);

export function useLaunchKiosk(): LaunchKiosk {
  return useRequiredContext(LaunchKioskContext, 'LaunchKioskContext');
}
