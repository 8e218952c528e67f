import QuickCrypto from 'react-native-quick-crypto';
import type { CryptoProvider } from '../services/system';

// The library returns Buffer objects, whose `slice` and `toString` differ from Uint8Array's.
export const cryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => new Uint8Array(QuickCrypto.randomBytes(byteCount)),

  derivePbkdf2Key: ({ password, salt, iterationCount, byteCount }) =>
    new Promise((resolve, reject) => {
      QuickCrypto.pbkdf2(password, salt, iterationCount, byteCount, 'sha256', (error, key) => {
        if (key === undefined) {
          reject(error);
        } else {
          resolve(new Uint8Array(key));
        }
      });
    }),
};
