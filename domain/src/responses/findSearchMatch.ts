import { buildSearchLine, normalizeAnswerText } from './buildSearchText';
import type { SearchTerm } from './parseSearchTerms';

const MAX_CONTEXT_LENGTH = 14;

/** A text split around its matching part. `prefix` is short, so that `match` fits the first line. */
interface SearchMatch {
  prefix: string;
  match: string;
  suffix: string;
}

/** Locates the first of `terms` that occurs in `text`, which is not normalized. */
export function findSearchMatch(text: string, terms: SearchTerm[]): SearchMatch | undefined {
  if (terms.length === 0) {
    return undefined;
  }
  const searchLine = buildSearchLine(text);
  const spelling = terms.flat().find((candidate) => searchLine.includes(candidate));
  if (spelling === undefined) {
    return undefined;
  }
  const offset = normalizeAnswerText(text).indexOf(spelling);
  if (offset === -1) {
    // Only the digits that `buildSearchLine` appended match.
    return { prefix: '', match: text, suffix: '' };
  }

  const characters = [...text];
  const startIndex = findSourceIndex(characters, offset);
  const endIndex = Math.max(startIndex + 1, findSourceIndex(characters, offset + spelling.length));
  const contextIndex = Math.max(0, startIndex - MAX_CONTEXT_LENGTH);
  const match = characters.slice(startIndex, endIndex).join('').trimEnd();
  return {
    prefix: (contextIndex > 0 ? '…' : '') + characters.slice(contextIndex, startIndex).join(''),
    match,
    suffix: characters.slice(startIndex).join('').slice(match.length),
  };
}

/** Binary search for the character from which normalization produces `normalizedOffset`. */
function findSourceIndex(characters: string[], normalizedOffset: number): number {
  let lowIndex = 0;
  let highIndex = characters.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const prefix = normalizeAnswerText(characters.slice(0, middleIndex + 1).join(''));
    if (prefix.length > normalizedOffset) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}
