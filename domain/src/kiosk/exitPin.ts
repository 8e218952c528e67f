import { chunk } from 'es-toolkit';
import { normalizeDigits } from '../text/normalizeDigits';

export const PIN_LENGTH = { min: 4, max: 8 } as const;
export const RECOVERY_CODE_LENGTH = 12;
export const MAX_FAILED_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_SECONDS = 60;

const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`);
const RECOVERY_CODE_GROUP_LENGTH = 4;

/** Returns the PIN in the ASCII digits that the kiosk's keypad produces, or `undefined`. */
export function parsePin(text: string): string | undefined {
  const pin = normalizeDigits(text).trim();
  return PIN_PATTERN.test(pin) ? pin : undefined;
}

/** Reduces `randomBytes`, read as one integer, to 12 digits. 16 bytes make the bias negligible. */
export function buildRecoveryCode(randomBytes: Uint8Array): string {
  const modulus = 10 ** RECOVERY_CODE_LENGTH;
  const value = randomBytes.reduce((remainder, byte) => (remainder * 256 + byte) % modulus, 0);
  return String(value).padStart(RECOVERY_CODE_LENGTH, '0');
}

/** Returns `1234 5678 9012`. */
export function formatRecoveryCode(recoveryCode: string): string {
  return chunk([...recoveryCode], RECOVERY_CODE_GROUP_LENGTH)
    .map((digits) => digits.join(''))
    .join(' ');
}
