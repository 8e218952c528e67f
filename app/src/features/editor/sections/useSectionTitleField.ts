import { LIMITS } from '@form-kiosk/domain';
import { useState, type ComponentProps } from 'react';
import { findLengthError } from '../../../questions/editorFields/findLengthError';
import type { TextField } from '../../../ui';

interface SectionTitleField {
  fieldProps: ComponentProps<typeof TextField>;
  /** Calls `onSubmit` with the trimmed title if it is valid, and shows its error otherwise. */
  submitTitle(): void;
  resetTitle(): void;
}

export function useSectionTitleField(
  initialTitle: string,
  onSubmit: (title: string) => void,
): SectionTitleField {
  const [typedText, setTypedText] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const text = typedText ?? initialTitle;
  const isEmpty = text.trim() === '';
  const lengthError = findLengthError(text, LIMITS.sectionTitleLength);

  function resetTitle(): void {
    setTypedText(undefined);
    setHasSubmitted(false);
  }

  function submitTitle(): void {
    if (isEmpty || lengthError !== undefined) {
      setHasSubmitted(true);
      return;
    }
    resetTitle();
    onSubmit(text.trim());
  }

  return {
    submitTitle,
    resetTitle,
    fieldProps: {
      label: 'Section title',
      value: text,
      error: hasSubmitted && isEmpty ? 'Enter the section title.' : lengthError,
      autoFocus: initialTitle === '',
      enterKeyHint: 'done',
      onChangeText: setTypedText,
    },
  };
}
