import { startSection } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog, Select, TextField } from '../../../ui';
import { formatNumberedLabel } from '../formatQuestionLabel';
import { useQuestionActions } from '../outline/useQuestionActions';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { useSectionTitleField } from './useSectionTitleField';

/** A section cannot be empty, so it starts at an existing question or at a new one. */
export function NewSectionDialog(): ReactNode {
  const { editDefinition, closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  const { openQuestionTypes } = useQuestionActions();
  const [firstQuestionId, setFirstQuestionId] = useState<string | null>(null);
  const { fieldProps, submitTitle, resetTitle } = useSectionTitleField('', addSection);

  function closeDialog(): void {
    resetTitle();
    setFirstQuestionId(null);
    closeOverlay();
  }

  function addSection(title: string): void {
    closeDialog();
    if (firstQuestionId === null) {
      openQuestionTypes(title);
    } else {
      editDefinition((definition) => startSection(definition, firstQuestionId, title));
    }
  }

  return (
    <ConfirmDialog
      title="New section"
      message="People see its title above each of its questions."
      confirmLabel="Create section"
      isVisible={overlay?.kind === 'newSection'}
      onConfirm={submitTitle}
      onDismiss={closeDialog}
    >
      <TextField {...fieldProps} />
      <FirstQuestionSelect value={firstQuestionId} onChange={setFirstQuestionId} />
    </ConfirmDialog>
  );
}

interface FirstQuestionSelectProps {
  /** A question id, or null for a new question. */
  value: string | null;
  onChange(value: string | null): void;
}

function FirstQuestionSelect(props: FirstQuestionSelectProps): ReactNode {
  const { definition } = useEditorSnapshot();
  const options = [
    { value: null, label: 'A new question' },
    ...definition.questions.map((question) => ({
      value: question.id,
      label: formatNumberedLabel(definition, question),
    })),
  ];
  return <Select label="Starts at" options={options} {...props} />;
}
