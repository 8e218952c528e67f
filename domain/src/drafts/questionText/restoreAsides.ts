import { countMarkedLists } from './countMarkedLists';
import { isCommonOption } from './englishVocabulary';
import { findTypeHint } from './findTypeHint';
import { hasChoiceHint, hasProseList } from './lineCues';
import { BLANK, type TextLine } from './textLine';

const LOWER_CASE_START = /^\p{Ll}/u;

/**
 * Moves a list such as that of `Pets (type, breed)` back into its label, if the question has a
 * blank or the form has another way to print options.
 */
export function restoreAsides(lines: TextLine[]): TextLine[] {
  const ambiguousLines = new Set(lines.filter(hasAmbiguousList));
  const markedListCount = countMarkedLists(lines);

  function isAside({ options, fullText = '' }: TextLine): boolean {
    if (fullText.includes(BLANK)) {
      return true;
    }
    if (options.some((option) => LOWER_CASE_START.test(option))) {
      return markedListCount >= ambiguousLines.size / 2;
    }
    return fullText.includes(`(${options[0]}`) && markedListCount > ambiguousLines.size;
  }

  return lines.map((line) => {
    const { fullText = line.text } = line;
    return ambiguousLines.has(line) && isAside(line)
      ? { ...line, text: fullText, fullText: undefined, options: [] }
      : line;
  });
}

function hasAmbiguousList(line: TextLine): boolean {
  const isAnnounced = hasChoiceHint(line) || findTypeHint(line.text) !== undefined;
  // The first item is no evidence: in `$10/month` it is an amount.
  return hasProseList(line) && !isAnnounced && !line.options.slice(1).some(isCommonOption);
}
