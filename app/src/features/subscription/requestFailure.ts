import type { RequestFailure, RequestResult } from '../../services/account';
import { formatCount } from '../../ui';

/** Returns the failure of the mutation's latest run, whether it was returned or thrown. */
export function findRequestFailure(mutation: {
  isError: boolean;
  data: RequestResult<unknown> | undefined;
}): RequestFailure | undefined {
  if (mutation.isError) {
    return { status: 'failed', code: 'internal_error' };
  }
  return mutation.data?.status === 'failed' ? mutation.data : undefined;
}

/** Returns a sentence that tells the user what to do next. */
export function getFailureAdvice({ code, retryAfterSeconds = 60 }: RequestFailure): string {
  switch (code) {
    case 'unreachable':
    case 'timeout':
      return 'Check your connection and try again.';
    case 'rate_limited':
      return `Try again in ${formatDelay(retryAfterSeconds)}.`;
    case 'unauthorized':
      return 'Sign in again first.';
    default:
      return 'Something went wrong. Try again in a few minutes.';
  }
}

function formatDelay(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes <= 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}
