import { createHmac, hkdfSync, subtle, type webcrypto } from 'node:crypto';

const KEY_BYTE_COUNT = 32;

export type ComputeKeyedHash = (text: string) => string;

interface AuthKeys {
  tokenSigningKey: webcrypto.CryptoKey;
  /** HMAC-SHA256. Without the key, a database dump cannot be searched for a 6-digit code. */
  computeKeyedHash: ComputeKeyedHash;
}

export async function deriveAuthKeys(authSecret: string): Promise<AuthKeys> {
  const hashKey = deriveKey(authSecret, 'keyed-hash');
  return {
    tokenSigningKey: await subtle.importKey(
      'raw',
      deriveKey(authSecret, 'session-token'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    computeKeyedHash: (text) => createHmac('sha256', hashKey).update(text).digest('base64url'),
  };
}

function deriveKey(authSecret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', authSecret, '', purpose, KEY_BYTE_COUNT));
}
