const TAG_NAME = '(?:think|thinking|thought|reasoning|analysis|reflection|scratchpad)';
const CLOSING_TAG = `[<[]/${TAG_NAME}[>\\]]`;

/** A block without a closing tag was cut off by the token limit, and runs to the end. */
const REASONING_BLOCK = new RegExp(
  `(?:^|\\n) {0,8}[<[]${TAG_NAME}[>\\]][^]*?(?:${CLOSING_TAG}|$)`,
  'gi',
);

/** Chat templates can supply the opening tag. A tag before a closing quote is in a JSON string. */
const REASONING_END = new RegExp(
  `${CLOSING_TAG}(?![^"{[\\n]{0,300}")|<\\|channel\\|>final<\\|message\\|>`,
  'i',
);

/** Removes the model's reasoning, which often holds abandoned drafts. */
export function removeReasoning(text: string): string {
  const parts = text.replace(REASONING_BLOCK, '\n').split(REASONING_END);
  return parts.filter((part) => part.trim() !== '').at(-1) ?? '';
}
