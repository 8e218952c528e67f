import type { ReactNode } from 'react';
import type { RequestFailure } from '../../services/account';
import { Notice } from '../../ui';
import { getFailureAdvice } from './requestFailure';

interface FailureNoticeProps {
  title: string;
  /** Nothing is rendered while it is undefined. */
  failure: RequestFailure | undefined;
}

export function FailureNotice({ title, failure }: FailureNoticeProps): ReactNode {
  if (failure === undefined) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={failure.code === 'rate_limited' ? 'Too many attempts' : title}
      message={getFailureAdvice(failure)}
    />
  );
}
