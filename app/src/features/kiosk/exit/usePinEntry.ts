import { PIN_LENGTH, RECOVERY_CODE_LENGTH } from '@form-kiosk/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSnapshot } from 'valtio';
import { logError } from '../../../logError';
import type { PinGuard, SecretKind } from './PinGuard';

const IDLE_TIMEOUT_MILLISECONDS = 30_000;

const SECRET_LENGTHS: Record<SecretKind, { min: number; max: number }> = {
  pin: PIN_LENGTH,
  recovery_code: { min: RECOVERY_CODE_LENGTH, max: RECOVERY_CODE_LENGTH },
};

interface EntryState {
  secretKind: SecretKind;
  digits: string;
  problem?: 'too_short' | 'incorrect' | 'verification_failed';
}

export interface PinEntry extends EntryState {
  failedAttemptCount: number;
  remainingLockoutSeconds: number;
  isLocked: boolean;
  appendDigit(digit: string): void;
  deleteDigit(): void;
  confirmDigits(): Promise<void>;
  selectSecretKind(secretKind: SecretKind): void;
}

export interface PinEntryOptions {
  pinGuard: PinGuard;
  onVerified(): Promise<void>;
  /** Also called after 30 seconds without input, not counting a lockout. */
  onClose(): void;
}

export function usePinEntry({ pinGuard, onVerified, onClose }: PinEntryOptions): PinEntry {
  const [entry, setEntry] = useState<EntryState>({ secretKind: 'pin', digits: '' });
  const { failedAttemptCount, remainingLockoutSeconds } = useSnapshot(pinGuard.state);
  const { secretKind, digits } = entry;
  const secretLength = SECRET_LENGTHS[secretKind];
  const isLocked = remainingLockoutSeconds > 0;

  const closePrompt = useEffectEvent(onClose);
  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    const timer = setTimeout(() => closePrompt(), IDLE_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [entry, isLocked]);

  function updateDigits(getDigits: (previousDigits: string) => string): void {
    setEntry((previous) => ({
      secretKind,
      digits: getDigits(previous.digits).slice(0, secretLength.max),
    }));
  }

  async function confirmDigits(): Promise<void> {
    if (pinGuard.state.isVerifying) {
      return;
    }
    if (digits.length < secretLength.min) {
      setEntry({ ...entry, problem: 'too_short' });
      return;
    }
    // Clearing first lets the next attempt be typed while this one is verified.
    setEntry({ secretKind, digits: '' });
    try {
      if (await pinGuard.verifyAttempt(secretKind, digits)) {
        await onVerified();
      } else if (pinGuard.state.remainingLockoutSeconds > 0) {
        setEntry({ secretKind, digits: '' });
      } else {
        setEntry((previous) => ({ ...previous, problem: 'incorrect' }));
      }
    } catch (error) {
      logError(`Verification failed: secretKind=${secretKind}`, error);
      setEntry((previous) => ({ ...previous, problem: 'verification_failed' }));
    }
  }

  return {
    ...entry,
    failedAttemptCount,
    remainingLockoutSeconds,
    isLocked,
    appendDigit: (digit) => updateDigits((previousDigits) => previousDigits + digit),
    deleteDigit: () => updateDigits((previousDigits) => previousDigits.slice(0, -1)),
    confirmDigits,
    selectSecretKind: (nextKind) => setEntry({ secretKind: nextKind, digits: '' }),
  };
}
