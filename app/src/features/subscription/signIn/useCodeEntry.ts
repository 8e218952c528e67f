import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Timestamp,
} from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState } from 'react';
import type { Account, RequestFailure, RequestResult } from '../../../services/account';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { signIn } from '../accountOperations';
import { findRequestFailure } from '../requestFailure';

interface CodeEntry {
  code: string;
  codeError: string | undefined;
  failure: RequestFailure | undefined;
  sentAt: Timestamp;
  isSigningIn: boolean;
  isResending: boolean;
  /** Submits the code as soon as it is complete. */
  changeCode(code: string): void;
  submitCode(code: string): void;
  resendCode(): void;
}

export function useCodeEntry(email: string, onSignedIn: () => void): CodeEntry {
  const services = useServices();
  const { authProvider, clock } = services;
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [sentAt, setSentAt] = useState(() => clock.getTime());
  const attempt = useMutation({
    mutationFn: (submittedCode: string) => signIn(services, { email, code: submittedCode }),
  });
  const resend = useMutation({
    mutationFn: () => authProvider.requestSignInCode(email),
    onSuccess(result) {
      if (result.status === 'succeeded') {
        setSentAt(clock.getTime());
        changeCode('');
        showSnackbar('New code sent');
      }
    },
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) {
      submitCode(nextCode);
    }
  }

  function submitCode(submittedCode: string): void {
    if (!attempt.isPending) {
      resend.reset();
      attempt.mutate(submittedCode, { onSuccess: handleAttemptResult });
    }
  }

  function handleAttemptResult(result: RequestResult<Account>): void {
    if (result.status === 'succeeded') {
      onSignedIn();
    } else if (result.code === 'invalid_code') {
      setCode('');
      setCodeError(describeRejectedCode(differenceInMinutes(clock.getTime(), sentAt)));
    }
  }

  const failure = findRequestFailure(resend.isIdle ? attempt : resend);
  return {
    code,
    codeError,
    failure: failure?.code === 'invalid_code' ? undefined : failure,
    sentAt,
    isSigningIn: attempt.isPending,
    isResending: resend.isPending,
    changeCode,
    submitCode,
    resendCode: resend.mutate,
  };
}

/** The server does not say why it rejected a code, so the code's age decides. */
function describeRejectedCode(ageMinutes: number): string {
  return ageMinutes >= SIGN_IN_CODE_LIFETIME_MINUTES
    ? 'That code has expired. Tap Resend code for a new one.'
    : 'That code isn’t right. Check the latest email.';
}
