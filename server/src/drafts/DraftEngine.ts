import type { ApiErrorCode, DraftRequest } from '@form-kiosk/domain';

export type DraftResult =
  | { status: 'generated'; text: string }
  /** `reason` is logged, so it never quotes the prompt or the model server's reply. */
  | { status: 'failed'; code: Extract<ApiErrorCode, `model_${string}`>; reason: string };

export interface DraftEngine {
  generateDraft(request: DraftRequest, signal: AbortSignal): Promise<DraftResult>;
}
