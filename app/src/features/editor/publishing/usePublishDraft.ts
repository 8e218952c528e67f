import { listPublishProblems, removeUnusedTranslations, trimFormTexts } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { publishForm } from '../../../database/formVersions';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { formatWriteError, type DraftWrite } from '../saving/useSaveDraft';
import { useEditorStore } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';

export function usePublishDraft({ onPublished }: { onPublished(): void }): DraftWrite {
  const { database, clock, generateId } = useServices();
  const { state, editDefinition, openOverlay } = useEditorStore();
  const { formId } = useStoredForm();
  const showSnackbar = useSnackbar();
  const { mutate, isPending, isError, reset } = useMutation({
    mutationFn: () =>
      publishForm(database, {
        formId,
        versionId: generateId(),
        definition: state.definition,
        now: clock.getTime(),
      }),
    onSuccess({ number }) {
      showSnackbar(number === 1 ? 'Published v1. Launch it from Kiosk.' : `Published v${number}`);
      onPublished();
    },
  });

  function publishOrListProblems(): void {
    const hasProblems = listPublishProblems(state.definition).length > 0;
    state.shouldFlagEmptyFields = hasProblems;
    if (hasProblems) {
      openOverlay({ kind: 'problems' });
      return;
    }
    editDefinition((definition) => removeUnusedTranslations(trimFormTexts(definition)));
    mutate();
  }

  return {
    run: publishOrListProblems,
    isBusy: isPending,
    error: isError ? formatWriteError('publish') : undefined,
    clearError: reset,
  };
}
