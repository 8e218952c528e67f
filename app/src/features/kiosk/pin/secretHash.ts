import type { CryptoProvider } from '../../../services/system';

const ITERATION_COUNT = 100_000;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

/** Both values are base64. */
interface SecretHash {
  hash: string;
  salt: string;
}

export async function hashSecret(crypto: CryptoProvider, secret: string): Promise<SecretHash> {
  const salt = encodeBase64(crypto.getRandomBytes(SALT_BYTE_COUNT));
  return { hash: await deriveHash(crypto, secret, salt), salt };
}

export async function verifySecret(
  crypto: CryptoProvider,
  secret: string,
  { hash, salt }: SecretHash,
): Promise<boolean> {
  return (await deriveHash(crypto, secret, salt)) === hash;
}

async function deriveHash(crypto: CryptoProvider, secret: string, salt: string): Promise<string> {
  const key = await crypto.derivePbkdf2Key({
    password: secret,
    salt: Uint8Array.from(atob(salt), (character) => character.charCodeAt(0)),
    iterationCount: ITERATION_COUNT,
    byteCount: HASH_BYTE_COUNT,
  });
  return encodeBase64(key);
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}
