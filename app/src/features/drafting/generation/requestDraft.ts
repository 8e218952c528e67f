import {
  getShortenedQuestionCount,
  parseModelOutput,
  type DraftRequest,
  type GeneratedForm,
} from '@form-kiosk/domain';
import type { DraftEngine, DraftErrorCode } from '../../../services/DraftEngine';

type DraftResult =
  { status: 'drafted'; form: GeneratedForm } | { status: 'failed'; code: DraftErrorCode };

/** Retries once after unusable output. After an overflow, the retry asks for half the questions. */
export async function requestDraft(
  engine: DraftEngine,
  request: DraftRequest,
  signal: AbortSignal,
): Promise<DraftResult> {
  const result = await attemptDraft(engine, request, signal);
  if (result.status === 'drafted' || signal.aborted) {
    return result;
  }
  if (result.code === 'context_overflow') {
    const maxQuestionCount = getShortenedQuestionCount(request.maxQuestionCount);
    return attemptDraft(engine, { ...request, maxQuestionCount }, signal);
  }
  return result.code === 'invalid_output' ? attemptDraft(engine, request, signal) : result;
}

async function attemptDraft(
  engine: DraftEngine,
  request: DraftRequest,
  signal: AbortSignal,
): Promise<DraftResult> {
  const result = await engine.generateDraft(request, signal);
  if (result.status === 'failed') {
    return result;
  }
  const form = parseModelOutput(result.text, request.maxQuestionCount);
  return form === undefined
    ? { status: 'failed', code: 'invalid_output' }
    : { status: 'drafted', form };
}
