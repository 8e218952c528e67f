import type { ApiErrorCode } from '@form-kiosk/domain';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  not_found: 404,
  payment_conflict: 409,
  model_refused: 422,
  model_invalid_output: 422,
  model_context_overflow: 422,
  rate_limited: 429,
  model_busy: 429,
  internal_error: 500,
  model_not_configured: 501,
  model_failed: 502,
  mail_unavailable: 503,
  database_unavailable: 503,
};

interface ApiErrorOptions {
  /** Logged, and never sent to the client. */
  cause?: unknown;
  retryAfterSeconds?: number;
  statusCode?: number;
}

/** An error response. `message` is sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = options.statusCode ?? STATUS_CODES[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
