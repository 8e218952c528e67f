import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { AppServices } from './AppServices';

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
