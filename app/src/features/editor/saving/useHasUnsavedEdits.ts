import { hasSameDefinition } from '@form-kiosk/domain';
import { useEditorSelector } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';

export function useHasUnsavedEdits(): boolean {
  const { draft } = useStoredForm();
  return useEditorSelector(({ definition }) => !hasSameDefinition(definition, draft));
}
