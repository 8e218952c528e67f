import { PROMPT_LENGTH } from '@form-kiosk/domain';
import { useRef, type ReactNode } from 'react';
import type { EngineName } from '../../../database/aiDraftSessions';
import { useLayout } from '../../../ui';
import { DraftInput, type DraftInputHandle } from '../layout/DraftInput';
import { DraftLayout } from '../layout/DraftLayout';
import { DraftPlaceholder } from '../layout/DraftPlaceholder';
import { DraftPreview } from '../preview/DraftPreview';
import { RecentDrafts } from '../recent/RecentDrafts';
import { useRecentDrafts } from '../recent/useRecentDrafts';
import { CloudSignInNotice } from './CloudSignInNotice';
import { DraftActions } from './DraftActions';
import { DraftFailureNotice } from './DraftFailureNotice';
import { DraftPager } from './DraftPager';
import { DraftProgress } from './DraftProgress';
import { OtherWaysToStart } from './OtherWaysToStart';
import { PromptSuggestions } from './PromptSuggestions';
import type { AiDraftState } from './useAiDraft';

const PRIVACY_NOTES: Record<EngineName, string> = {
  on_device: 'Your description never leaves this device.',
  cloud: 'Only your description is sent. Responses never are.',
};

interface DraftComposerProps {
  state: AiDraftState;
  engine: EngineName;
}

export function DraftComposer({ state, engine }: DraftComposerProps): ReactNode {
  const { prompt, mode, draft, generation } = state;
  const { isExpanded } = useLayout();
  const inputRef = useRef<DraftInputHandle>(null);
  // A recent draft may come from the other engine.
  const shownEngine = mode === 'reviewing' && draft?.engine === 'cloud' ? 'cloud' : engine;
  const hasSuggestions = mode === 'composing' || (isExpanded && mode === 'reviewing');

  function editPrompt(): void {
    state.editPrompt();
    inputRef.current?.focus();
  }

  return (
    <DraftLayout
      scrollKey={`${mode} ${draft?.id} ${state.promptError}`}
      input={
        <DraftInput
          ref={inputRef}
          title="Describe your form"
          subtitle="Say who it’s for and what you need to know."
          placeholder="For example: a visitor sign-in with name, company, host and signature"
          note={PRIVACY_NOTES[shownEngine]}
          isSentToCloud={shownEngine === 'cloud'}
          value={prompt}
          maxLength={PROMPT_LENGTH.max}
          error={state.promptError}
          isCollapsed={mode !== 'composing' || generation.state.status === 'failed'}
          isReadOnly={mode === 'generating'}
          onChange={state.changePrompt}
        />
      }
      notice={<ComposerNotice state={state} engine={engine} />}
      inputFooter={
        hasSuggestions && <PromptSuggestions prompt={prompt} onChange={state.changePrompt} />
      }
      actions={<DraftActions state={state} onEditPrompt={editPrompt} />}
    >
      <ComposerOutput state={state} />
    </DraftLayout>
  );
}

function ComposerNotice({ state: { generation, prompt }, engine }: DraftComposerProps): ReactNode {
  if (generation.state.status === 'failed') {
    return (
      <DraftFailureNotice
        code={generation.state.code}
        engine={engine}
        prompt={prompt}
        onDismiss={generation.resetGeneration}
      />
    );
  }
  return engine === 'cloud' && <CloudSignInNotice />;
}

function ComposerOutput({ state }: Pick<DraftComposerProps, 'state'>): ReactNode {
  const { mode, draft, history, showDraft } = state;
  const recentDrafts = useRecentDrafts();
  if (mode === 'generating') {
    return <DraftProgress />;
  }
  if (draft !== undefined) {
    return (
      <DraftPreview
        form={draft.form}
        controls={<DraftPager history={history} draft={draft} onSelect={showDraft} />}
      />
    );
  }
  return (
    <>
      {recentDrafts.data?.length === 0 && (
        <DraftPlaceholder message="Describe the form and tap Generate. You can change everything afterwards." />
      )}
      <OtherWaysToStart prompt={state.prompt} />
      <RecentDrafts query={recentDrafts} onOpen={showDraft} />
    </>
  );
}
