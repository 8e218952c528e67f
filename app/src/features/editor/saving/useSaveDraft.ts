import { trimFormTexts } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { saveDraft } from '../../../database/forms';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';

/** A write of the working copy: Save or Publish. */
export interface DraftWrite {
  run(): void;
  isBusy: boolean;
  /** A message for the admin after a failed write. */
  error: string | undefined;
  clearError(): void;
}

export function formatWriteError(verb: 'save' | 'publish'): string {
  return `Couldn’t ${verb} the form. Your edits are still here. Check the device’s free storage, then try again.`;
}

export function useSaveDraft(): DraftWrite {
  const { database, clock } = useServices();
  const { state, editDefinition } = useEditorStore();
  const { formId } = useStoredForm();
  const showSnackbar = useSnackbar();
  const { mutate, isPending, isError, reset } = useMutation({
    mutationFn: () =>
      saveDraft(database, { formId, definition: state.definition, now: clock.getTime() }),
    onSuccess: () => showSnackbar('Draft saved'),
  });
  return {
    run() {
      editDefinition(trimFormTexts);
      mutate();
    },
    isBusy: isPending,
    error: isError ? formatWriteError('save') : undefined,
    clearError: reset,
  };
}
