import { CLOUD_DRAFT_TIMEOUT_MILLISECONDS, draftResponseSchema } from '@form-kiosk/domain';
import type { RequestFailure } from '../services/account';
import type { DraftEngine, DraftErrorCode } from '../services/DraftEngine';
import type { ApiClient } from './ApiClient';

const DRAFT_ERROR_CODES: Partial<Record<RequestFailure['code'], DraftErrorCode>> = {
  cancelled: 'cancelled',
  unreachable: 'unreachable',
  unauthorized: 'unauthorized',
  timeout: 'busy',
  rate_limited: 'busy',
  model_busy: 'busy',
  model_refused: 'refused',
  model_invalid_output: 'invalid_output',
  model_context_overflow: 'context_overflow',
  model_not_configured: 'unavailable',
};

export function createCloudDraftEngine(client: ApiClient): DraftEngine {
  return {
    async generateDraft({ prompt, maxQuestionCount }, signal) {
      const result = await client.sendAuthenticatedRequest({
        method: 'POST',
        path: '/drafts',
        body: { prompt, maxQuestionCount },
        responseSchema: draftResponseSchema,
        timeoutMilliseconds: CLOUD_DRAFT_TIMEOUT_MILLISECONDS,
        signal,
      });
      return result.status === 'succeeded'
        ? { status: 'generated', text: result.value.text }
        : { status: 'failed', code: DRAFT_ERROR_CODES[result.code] ?? 'unknown' };
    },
  };
}
