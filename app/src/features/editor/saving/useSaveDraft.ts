import { trimFormTexts } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { saveDraft } from '../../../database/forms';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';

interface WriteError {
  title: string;
  message: string;
}

/** A write of the working copy: Save or Publish. */
export interface DraftWrite {
  run(): void;
  isBusy: boolean;
  /** The texts for the admin after a failed write. */
  error: WriteError | undefined;
  clearError(): void;
}

export function formatWriteError(verb: 'save' | 'publish'): WriteError {
  return {
    title: `Couldn’t ${verb} the form`,
    message: 'Your edits are still here. Check that the device has free storage.',
  };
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
