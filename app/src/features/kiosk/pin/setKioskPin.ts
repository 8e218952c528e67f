import { buildRecoveryCode } from '@form-kiosk/domain';
import { saveKioskPin } from '../../../database/kioskPins';
import type { AppServices } from '../../../services/AppServices';
import { hashSecret } from './secretHash';

const RECOVERY_CODE_BYTE_COUNT = 16;

/** Replaces the form's PIN and recovery code. Returns the code, of which only a hash is stored. */
export async function setKioskPin(
  { database, crypto }: Pick<AppServices, 'database' | 'crypto'>,
  formId: string,
  pin: string,
): Promise<string> {
  const recoveryCode = buildRecoveryCode(crypto.getRandomBytes(RECOVERY_CODE_BYTE_COUNT));
  const [hashedPin, hashedCode] = await Promise.all([
    hashSecret(crypto, pin),
    hashSecret(crypto, recoveryCode),
  ]);
  await saveKioskPin(database, {
    formId,
    pinHash: hashedPin.hash,
    pinSalt: hashedPin.salt,
    recoveryCodeHash: hashedCode.hash,
    recoveryCodeSalt: hashedCode.salt,
    failedAttemptCount: 0,
  });
  return recoveryCode;
}
