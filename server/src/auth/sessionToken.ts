import type { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const TOKEN_ALGORITHM = 'HS256';

export function signSessionToken(
  session: { id: string; expiresAt: Date },
  signingKey: webcrypto.CryptoKey,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: TOKEN_ALGORITHM })
    .setJti(session.id)
    .setExpirationTime(session.expiresAt)
    .sign(signingKey);
}

/** Resolves to the session id, or to `undefined` if `token` is invalid or expired. */
export async function verifySessionToken(
  token: string,
  signingKey: webcrypto.CryptoKey,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, signingKey, { algorithms: [TOKEN_ALGORITHM] });
    return payload.jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
