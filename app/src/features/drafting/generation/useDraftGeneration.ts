import { CLOUD_DRAFT_TIMEOUT_MILLISECONDS, type DraftRequest } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import {
  insertAiDraftSession,
  type AiDraftSession,
  type EngineName,
} from '../../../database/aiDraftSessions';
import type { DraftErrorCode } from '../../../services/DraftEngine';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { requestDraft } from './requestDraft';

type GenerationState = { status: 'idle' | 'running' } | { status: 'failed'; code: DraftErrorCode };

export interface DraftGeneration {
  state: GenerationState;
  startGeneration(request: DraftRequest): Promise<void>;
  /** Aborts the running request, or dismisses the failure. */
  resetGeneration(): void;
}

/** Runs one request at a time. The reply to a cancelled or superseded request is discarded. */
export function useDraftGeneration(
  engine: EngineName,
  onDrafted: (draft: AiDraftSession) => void,
): DraftGeneration {
  const { onDeviceModel, cloudDraftEngine, database, clock, generateId } = useServices();
  const showSnackbar = useSnackbar();
  const [state, setState] = useState<GenerationState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  const { mutate: saveDraft } = useMutation({
    mutationFn: (draft: AiDraftSession) => insertAiDraftSession(database, draft),
    onError: () => showSnackbar('Couldn’t add this to recent drafts. You can still accept it.'),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startGeneration(request: DraftRequest): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'running' });

    const result = await (engine === 'cloud'
      ? requestDraft(cloudDraftEngine, request, addCloudTimeout(signal))
      : requestDraft(onDeviceModel, request, signal));
    if (signal.aborted) {
      return;
    }
    if (result.status === 'failed') {
      setState(result);
      return;
    }
    const { prompt } = request;
    const draft = {
      id: generateId(),
      prompt,
      engine,
      form: result.form,
      createdAt: clock.getTime(),
    };
    setState({ status: 'idle' });
    onDrafted(draft);
    saveDraft(draft);
  }

  function resetGeneration(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startGeneration, resetGeneration };
}

/** The first attempt and its retry share one deadline. */
function addCloudTimeout(signal: AbortSignal): AbortSignal {
  return AbortSignal.any([signal, AbortSignal.timeout(CLOUD_DRAFT_TIMEOUT_MILLISECONDS)]);
}
