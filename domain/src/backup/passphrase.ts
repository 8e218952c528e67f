import { chunk, uniq } from 'es-toolkit';

/** 32 characters, so that a byte selects one without bias. It omits `0`, `1`, `l` and `o`. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const GROUP_LENGTH = 4;
const MIN_LENGTH = 12;
const MIN_DISTINCT_CHARACTER_COUNT = 6;
/** 7-Zip's limit for an AES passphrase. */
const MAX_LENGTH = 99;

/** 100 bits. ZIP's key derivation is fast, so the strength must come from the passphrase. */
export const GENERATED_PASSPHRASE_LENGTH = 20;
const GENERATED_CHARACTERS = new RegExp(`^[${ALPHABET}]{${GENERATED_PASSPHRASE_LENGTH}}$`);

/** Returns one character per element of `randomBytes`, such as `k7mq-2xwd-9hfe-a3tz-pc6n`. */
export function buildPassphrase(randomBytes: Uint8Array): string {
  return joinGroups(Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)));
}

/** Returns a message for the admin if `passphrase`, which is already trimmed, is not acceptable. */
export function findPassphraseProblem(passphrase: string): string | undefined {
  // ZIP does not define the encoding of a passphrase, so only ASCII works in every program.
  if (/[^ -~]/.test(passphrase)) {
    return 'Use only A to Z, digits, spaces and plain punctuation, so that any computer can open the file.';
  }
  if (passphrase.length < MIN_LENGTH) {
    return `Use at least ${MIN_LENGTH} characters.`;
  }
  if (passphrase.length > MAX_LENGTH) {
    return `Use at most ${MAX_LENGTH} characters.`;
  }
  const isWeak =
    new Set(passphrase).size < MIN_DISTINCT_CHARACTER_COUNT || !/[a-z]/i.test(passphrase);
  return isWeak ? 'That is easy to guess. Try five unrelated words.' : undefined;
}

/** Also tries `text` as a generated passphrase that was typed with other spacing or letter case. */
export function listPassphraseCandidates(text: string): string[] {
  const characters = text.toLowerCase().replace(/[\s\p{Dash_Punctuation}]/gu, '');
  return GENERATED_CHARACTERS.test(characters)
    ? uniq([joinGroups([...characters]), text.trim()])
    : [text.trim()];
}

function joinGroups(characters: string[]): string {
  return chunk(characters, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}
