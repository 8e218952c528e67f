import { pbkdf2Sync } from 'node:crypto';
import { webCryptoProvider } from '../../../../dev/preview/services/webCryptoProvider';
import { hashSecret, verifySecret } from './secretHash';

// RFC 7914, section 11.
const PBKDF2_VECTORS = [
  {
    password: 'passwd',
    salt: 'salt',
    iterationCount: 1,
    expectedKey: `
      55 ac 04 6e 56 e3 08 9f ec 16 91 c2 25 44 b6 05
      f9 41 85 21 6d de 04 65 e6 8b 9d 57 c2 0d ac bc
      49 ca 9c cc f1 79 b6 45 99 16 64 b3 9d 77 ef 31
      7c 71 b8 45 b1 e3 0b d5 09 11 20 41 d3 a1 97 83`,
  },
  {
    password: 'Password',
    salt: 'NaCl',
    iterationCount: 80_000,
    expectedKey: `
      4d dc d8 f6 0b 98 be 21 83 0c ee 5e f2 27 01 f9
      64 1a 44 18 d0 4c 04 14 ae ff 08 87 6b 34 ab 56
      a1 d4 25 a1 22 58 33 54 9a db 84 1b 51 c9 b3 17
      6a 27 2b de bb a1 d0 78 47 8f 62 b3 97 f3 3c 8d`,
  },
];

test.each(PBKDF2_VECTORS)(
  'derivePbkdf2Key matches the RFC 7914 vector with iterationCount=$iterationCount',
  async ({ password, salt, iterationCount, expectedKey }) => {
    const options = { password, salt: Buffer.from(salt), iterationCount, byteCount: 64 };

    const key = await webCryptoProvider.derivePbkdf2Key(options);

    expect(Buffer.from(key).toString('hex')).toBe(expectedKey.replace(/\s/g, ''));
  },
);

test('hashSecret computes PBKDF2-SHA256 with 100,000 iterations', async () => {
  const { hash, salt } = await hashSecret(webCryptoProvider, '2468');

  const expectedKey = pbkdf2Sync('2468', Buffer.from(salt, 'base64'), 100_000, 32, 'sha256');
  expect(hash).toBe(expectedKey.toString('base64'));
});

test('hashSecret generates a new 16-byte salt for each call', async () => {
  const first = await hashSecret(webCryptoProvider, '2468');
  const second = await hashSecret(webCryptoProvider, '2468');

  expect(Buffer.from(first.salt, 'base64')).toHaveLength(16);
  expect(second.salt).not.toBe(first.salt);
});

test.each([
  ['2468', true],
  ['24680', false],
])('verifySecret of %s against the hash of 2468 is %s', async (secret, expected) => {
  const secretHash = await hashSecret(webCryptoProvider, '2468');

  expect(await verifySecret(webCryptoProvider, secret, secretHash)).toBe(expected);
});
