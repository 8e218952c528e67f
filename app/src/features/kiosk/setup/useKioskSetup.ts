import type { Form, KioskSettings } from '@form-kiosk/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getForm } from '../../../database/forms';
import { hasKioskPin } from '../../../database/kioskPins';
import { getKioskSettings } from '../../../database/kioskSettings';
import { useServices } from '../../../services/useServices';

export interface KioskSetup {
  form: Form;
  settings: KioskSettings;
  hasPin: boolean;
}

export function useKioskSetup(formId: string): UseQueryResult<KioskSetup> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['kioskSetup', formId],
    queryFn: async () => ({
      form: await getForm(database, formId),
      settings: await getKioskSettings(database, formId),
      hasPin: await hasKioskPin(database, formId),
    }),
  });
}
