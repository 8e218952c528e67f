import { parseQuestionText } from '../src';

export function parseLines(...lines) {
  return parseQuestionText(lines.join('\n'));
}

/** Returns `[label, ...options]` for each question. */
export function listContents({ questions }) {
  return questions.map(({ label, options = [] }) => [label, ...options]);
}
