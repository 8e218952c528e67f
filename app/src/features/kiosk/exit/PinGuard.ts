import { MAX_FAILED_PIN_ATTEMPTS, PIN_LOCKOUT_SECONDS } from '@form-kiosk/domain';
import { proxy } from 'valtio';
import { deleteKioskPin, saveFailedAttemptCount, type KioskPin } from '../../../database/kioskPins';
import { logError } from '../../../logError';
import type { AppServices } from '../../../services/AppServices';
import { Countdown } from '../Countdown';
import { verifySecret } from '../pin/secretHash';

export type SecretKind = 'pin' | 'recovery_code';

type GuardServices = Pick<AppServices, 'database' | 'crypto' | 'clock'>;

interface PinGuardState {
  failedAttemptCount: number;
  /** 0 while the keypad is unlocked. */
  remainingLockoutSeconds: number;
  isVerifying: boolean;
}

/**
 * Verifies the PIN and the recovery code, which share one lockout. A failed write is only logged:
 * the count in memory still applies, and staff must be able to leave a kiosk whose storage is full.
 */
export class PinGuard {
  readonly state: PinGuardState;
  private readonly services: GuardServices;
  private readonly kioskPin: KioskPin;
  private readonly lockout: Countdown;

  constructor(services: GuardServices, kioskPin: KioskPin) {
    this.services = services;
    this.kioskPin = kioskPin;
    this.state = proxy({
      failedAttemptCount: kioskPin.failedAttemptCount,
      remainingLockoutSeconds: 0,
      isVerifying: false,
    });
    this.lockout = new Countdown({
      // Changing the device's date must not shorten the lockout.
      timeSources: [services.clock.getMonotonicTime],
      onTick: (remainingSeconds) => (this.state.remainingLockoutSeconds = remainingSeconds),
      onEnd: () => {
        this.state.remainingLockoutSeconds = 0;
        void this.setFailedAttemptCount(0);
      },
    });
  }

  /** A lockout that a restart interrupted runs again in full. */
  start(): void {
    this.enforceAttemptLimit();
  }

  stop(): void {
    this.lockout.stop();
  }

  /** Resolves to false, without counting the attempt, during a lockout or another verification. */
  async verifyAttempt(kind: SecretKind, secret: string): Promise<boolean> {
    if (this.state.isVerifying || this.state.failedAttemptCount >= MAX_FAILED_PIN_ATTEMPTS) {
      return false;
    }
    this.state.isVerifying = true;
    try {
      // Counting first means that killing the app during verification yields no free attempt.
      await this.setFailedAttemptCount(this.state.failedAttemptCount + 1);
      const isCorrect = await (kind === 'pin'
        ? this.verifyPin(secret)
        : this.redeemRecoveryCode(secret));
      if (isCorrect) {
        await this.setFailedAttemptCount(0);
      }
      return isCorrect;
    } finally {
      this.state.isVerifying = false;
      this.enforceAttemptLimit();
    }
  }

  private verifyPin(pin: string): Promise<boolean> {
    const { pinHash: hash, pinSalt: salt } = this.kioskPin;
    return verifySecret(this.services.crypto, pin, { hash, salt });
  }

  /** A correct code deletes itself and the forgotten PIN, so the next launch asks for a new PIN. */
  private async redeemRecoveryCode(recoveryCode: string): Promise<boolean> {
    const { formId, recoveryCodeHash: hash, recoveryCodeSalt: salt } = this.kioskPin;
    const isCorrect = await verifySecret(this.services.crypto, recoveryCode, { hash, salt });
    if (isCorrect) {
      await deleteKioskPin(this.services.database, formId).catch((error: unknown) =>
        logError(`Deleting the PIN failed: formId=${formId}`, error),
      );
    }
    return isCorrect;
  }

  private enforceAttemptLimit(): void {
    if (this.state.failedAttemptCount >= MAX_FAILED_PIN_ATTEMPTS) {
      this.lockout.start(PIN_LOCKOUT_SECONDS);
    }
  }

  private async setFailedAttemptCount(count: number): Promise<void> {
    const { formId } = this.kioskPin;
    this.state.failedAttemptCount = count;
    await saveFailedAttemptCount(this.services.database, formId, count).catch((error: unknown) =>
      logError(`Saving failedAttemptCount failed: formId=${formId}`, error),
    );
  }
}
