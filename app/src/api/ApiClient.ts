import { apiErrorSchema } from '@form-kiosk/domain';
import { attempt, trimEnd } from 'es-toolkit';
import type { z } from 'zod';
import type { RequestFailure, RequestResult } from '../services/account';
import type { SecureStorage } from '../services/system';
import { findStoredSession } from './storedSession';

const DEFAULT_TIMEOUT_MILLISECONDS = 10_000;

/** For responses without the API's error body, such as those of a reverse proxy. */
const FAILURE_CODES_BY_STATUS: Record<number, RequestFailure['code']> = {
  401: 'unauthorized',
  429: 'rate_limited',
  504: 'timeout',
};

interface ApiRequest<Value> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  responseSchema: z.ZodType<Value>;
  timeoutMilliseconds?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  buildUrl(path: string): string;
  sendRequest<Value>(request: ApiRequest<Value>): Promise<RequestResult<Value>>;
  /** Without a stored session, it fails with `unauthorized` and sends nothing. */
  sendAuthenticatedRequest<Value>(request: ApiRequest<Value>): Promise<RequestResult<Value>>;
}

export function createApiClient(serverUrl: string, secureStorage: SecureStorage): ApiClient {
  const buildUrl = (path: string): string => trimEnd(serverUrl, '/') + path;
  return {
    buildUrl,
    sendRequest: (request) => fetchResult(buildUrl(request.path), request, {}),
    async sendAuthenticatedRequest(request) {
      const session = await findStoredSession(secureStorage);
      if (session === undefined) {
        return { status: 'failed', code: 'unauthorized' };
      }
      const headers = { authorization: `Bearer ${session.token}` };
      return fetchResult(buildUrl(request.path), request, headers);
    },
  };
}

async function fetchResult<Value>(
  url: string,
  {
    method,
    body,
    responseSchema,
    timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS,
    signal,
  }: ApiRequest<Value>,
  headers: Record<string, string>,
): Promise<RequestResult<Value>> {
  if (signal?.aborted) {
    return { status: 'failed', code: 'cancelled' };
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMilliseconds);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method,
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return parseResponse(response, await response.text(), responseSchema);
  } catch {
    const failureCode = controller.signal.aborted ? 'timeout' : 'unreachable';
    return { status: 'failed', code: signal?.aborted ? 'cancelled' : failureCode };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function parseResponse<Value>(
  response: Response,
  bodyText: string,
  responseSchema: z.ZodType<Value>,
): RequestResult<Value> {
  // A captive portal answers 200 with HTML, which must not pass for an empty success.
  const [syntaxError, body] = attempt((): unknown =>
    response.status === 204 ? undefined : JSON.parse(bodyText),
  );
  const parsedValue = responseSchema.safeParse(body);
  if (response.ok && syntaxError === null && parsedValue.success) {
    return { status: 'succeeded', value: parsedValue.data };
  }
  const apiError = apiErrorSchema.safeParse(body).data;
  return {
    status: 'failed',
    code: apiError?.error ?? FAILURE_CODES_BY_STATUS[response.status] ?? 'unreachable',
    retryAfterSeconds: apiError?.retryAfterSeconds,
  };
}
