import type { ReactNode } from 'react';
import { useOpenNewForm } from '../../../navigation/useOpenNewForm';
import { AcceptButton } from '../layout/AcceptButton';
import { DraftButton } from '../layout/DraftButton';
import type { AiDraftState } from './useAiDraft';

interface DraftActionsProps {
  state: AiDraftState;
  onEditPrompt(): void;
}

export function DraftActions({ state, onEditPrompt }: DraftActionsProps): ReactNode {
  const { mode, draft } = state;
  const openNewForm = useOpenNewForm();

  if (mode === 'generating') {
    return <DraftButton label="Cancel" onPress={state.generation.resetGeneration} />;
  }
  if (mode === 'reviewing' && draft !== undefined) {
    return (
      <>
        <DraftButton label="Regenerate" icon="refresh" isDense onPress={state.generateDraft} />
        <DraftButton
          label="Shorten"
          icon="arrow-collapse-vertical"
          isDense
          isDisabled={draft.form.questions.length === 1}
          onPress={state.shortenDraft}
        />
        <DraftButton label="Edit prompt" icon="pencil-outline" isDense onPress={onEditPrompt} />
        <AcceptButton form={draft.form} />
      </>
    );
  }
  return (
    <>
      {draft === undefined ? (
        <DraftButton label="Start blank" icon="plus" onPress={openNewForm} />
      ) : (
        <DraftButton label="Keep this draft" onPress={() => state.showDraft(draft)} />
      )}
      <DraftButton
        label="Generate"
        icon="auto-fix"
        variant="filled"
        onPress={state.generateDraft}
      />
    </>
  );
}
