import type { CryptoProvider } from '../../../src/services/system';

/** WebCrypto, which both browsers and Node provide. */
export const webCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  async derivePbkdf2Key({ password, salt, iterationCount, byteCount }) {
    const passwordBytes = new TextEncoder().encode(password);
    const key = await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, byteCount * 8));
  },
};
