import { createContext } from 'react';
import { useRequiredContext } from '../../../useRequiredContext';
import type { StoredForm } from './loadStoredForm';

export const StoredFormContext = createContext<StoredForm | undefined>(undefined);

export function useStoredForm(): StoredForm {
  return useRequiredContext(StoredFormContext, 'StoredFormContext');
}
