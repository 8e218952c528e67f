import { createFormDefinition, type GeneratedForm } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useOpenNewForm } from '../../../navigation/useOpenNewForm';
import { useServices } from '../../../services/useServices';
import { DraftButton } from './DraftButton';

/** Opens `form` in the editor, unsaved. */
export function AcceptButton({ form }: { form: GeneratedForm }): ReactNode {
  const { generateId } = useServices();
  const openNewForm = useOpenNewForm();
  return (
    <DraftButton
      label="Accept"
      icon="check"
      variant="filled"
      onPress={() => openNewForm(createFormDefinition(form, generateId))}
    />
  );
}
