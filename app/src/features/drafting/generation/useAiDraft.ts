import {
  draftRequestSchema,
  getShortenedQuestionCount,
  MAX_DRAFT_QUESTION_COUNT,
} from '@form-kiosk/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { AiDraftSession, EngineName } from '../../../database/aiDraftSessions';
import { useDraftGeneration, type DraftGeneration } from './useDraftGeneration';

export interface AiDraftState {
  prompt: string;
  promptError?: string;
  /** The drafts of this visit to the screen, oldest first. */
  history: AiDraftSession[];
  draft?: AiDraftSession;
  mode: 'composing' | 'generating' | 'reviewing';
  generation: DraftGeneration;
  changePrompt(prompt: string): void;
  editPrompt(): void;
  showDraft(draft: AiDraftSession): void;
  generateDraft(): void;
  shortenDraft(): void;
}

export function useAiDraft(engine: EngineName): AiDraftState {
  const [prompt, setPrompt] = useState('');
  const [promptError, setPromptError] = useState<string>();
  const [history, setHistory] = useState<AiDraftSession[]>([]);
  const [draft, setDraft] = useState<AiDraftSession>();
  const [idleMode, setIdleMode] = useState<'composing' | 'reviewing'>('composing');
  const generation = useDraftGeneration(engine, showDraft);

  function showDraft(shownDraft: AiDraftSession): void {
    setHistory((drafts) => (drafts.includes(shownDraft) ? drafts : [...drafts, shownDraft]));
    setDraft(shownDraft);
    setPrompt(shownDraft.prompt);
    setPromptError(undefined);
    setIdleMode('reviewing');
  }

  function changePrompt(text: string): void {
    setPrompt(text);
    setPromptError(undefined);
    setIdleMode('composing');
  }

  function submitPrompt(maxQuestionCount: number): void {
    const request = draftRequestSchema.safeParse({ prompt, maxQuestionCount });
    setPromptError(request.error?.issues[0]?.message);
    if (request.success) {
      Keyboard.dismiss();
      void generation.startGeneration(request.data);
    }
  }

  return {
    prompt,
    promptError,
    history,
    draft,
    mode: generation.state.status === 'running' ? 'generating' : idleMode,
    generation,
    changePrompt,
    editPrompt: () => setIdleMode('composing'),
    showDraft(shownDraft) {
      generation.resetGeneration();
      showDraft(shownDraft);
    },
    generateDraft: () => submitPrompt(MAX_DRAFT_QUESTION_COUNT),
    shortenDraft: () => submitPrompt(getShortenedQuestionCount(draft?.form.questions.length ?? 0)),
  };
}
