import type { DraftRequest } from '@form-kiosk/domain';

export type DraftErrorCode =
  | 'busy'
  | 'refused'
  | 'invalid_output'
  | 'context_overflow'
  | 'unsupported_language'
  | 'unavailable'
  | 'unreachable'
  | 'unauthorized'
  | 'cancelled'
  | 'unknown';

export type DraftEngineResult =
  { status: 'generated'; text: string } | { status: 'failed'; code: DraftErrorCode };

export interface DraftEngine {
  /** Returns the model's raw text. The caller parses it and retries. */
  generateDraft(request: DraftRequest, signal: AbortSignal): Promise<DraftEngineResult>;
}

export type ModelAvailability =
  | 'available'
  | 'unsupported_system'
  | 'unsupported_device'
  /** iOS: Apple Intelligence is off in the system's settings. */
  | 'disabled'
  /** iOS: the model is downloading, or the language or region is ineligible. */
  | 'not_ready'
  /** Android: `initializeModel` has not been called in this process. */
  | 'consent_required'
  | 'downloadable'
  | 'downloading';

export type ModelDownloadOutcome = 'completed' | 'insufficient_storage' | 'failed';

export interface OnDeviceModel extends DraftEngine {
  /**
   * Starts ML Kit on Android, which sends usage statistics to Google. Call it only after the admin
   * has agreed. It is idempotent, and does nothing on iOS.
   */
  initializeModel(): Promise<void>;
  getAvailability(): Promise<ModelAvailability>;
  /** Android only. `fraction` runs from 0 to 1. */
  downloadModel(onProgress: (fraction: number) => void): Promise<ModelDownloadOutcome>;
}
