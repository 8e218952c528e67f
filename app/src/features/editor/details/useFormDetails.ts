import { LIMITS } from '@form-kiosk/domain';
import { findLengthError } from '../../../questions/editorFields/findLengthError';
import { joinLines } from '../../../questions/editorFields/joinLines';
import type { TextInputProps } from '../../../ui';
import { useEditorSelector, useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';

interface DetailInput extends Omit<TextInputProps, 'style'> {
  value: string;
  error: string | undefined;
}

/** Returns the props of the inputs for the form's title and description. */
export function useFormDetails(): { title: DetailInput; description: DetailInput } {
  const { editDefinition } = useEditorStore();
  const { shouldFlagEmptyFields } = useEditorSnapshot();
  const title = useEditorSelector(({ definition }) => definition.title);
  const description = useEditorSelector(({ definition }) => definition.description);
  const isTitleMissing = shouldFlagEmptyFields && title.trim() === '';

  return {
    title: {
      label: 'Form title',
      placeholder: 'Name your form',
      multiline: true,
      submitBehavior: 'blurAndSubmit',
      enterKeyHint: 'done',
      value: title,
      error: isTitleMissing ? 'Enter the form title.' : findLengthError(title, LIMITS.titleLength),
      onChangeText: (text) =>
        editDefinition((definition) => ({ ...definition, title: joinLines(text) })),
    },
    description: {
      label: 'Description',
      placeholder: 'Add a description (optional)',
      multiline: true,
      value: description,
      error: findLengthError(description, LIMITS.descriptionLength),
      onChangeText: (text) =>
        editDefinition((definition) => ({ ...definition, description: text })),
    },
  };
}
