import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@form-kiosk/domain';
import type { Database } from '../database/openDatabase';
import { signInCodes } from '../database/schema';
import type { ComputeKeyedHash } from './deriveAuthKeys';

export interface SignInCodeStore {
  /** Replaces any earlier code for `email`. */
  issueCode(email: string): Promise<string>;
  /** Resolves to `true` for exactly one of any number of concurrent calls with a valid code. */
  consumeCode(email: string, code: string): Promise<boolean>;
}

export function createSignInCodeStore(
  database: Database,
  computeKeyedHash: ComputeKeyedHash,
): SignInCodeStore {
  const hashCode = (email: string, code: string): string => computeKeyedHash(`${code}:${email}`);
  return {
    async issueCode(email) {
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const row = {
        emailHash: computeKeyedHash(email),
        codeHash: hashCode(email, code),
        expiresAt: addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES),
      };
      await database
        .insert(signInCodes)
        .values(row)
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
      return code;
    },

    async consumeCode(email, code) {
      const { rowCount } = await database
        .delete(signInCodes)
        .where(
          and(
            eq(signInCodes.emailHash, computeKeyedHash(email)),
            eq(signInCodes.codeHash, hashCode(email, code)),
            gt(signInCodes.expiresAt, new Date()),
          ),
        );
      return rowCount === 1;
    },
  };
}
