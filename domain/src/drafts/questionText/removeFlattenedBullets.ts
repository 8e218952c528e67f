import { isCommonOption } from './englishVocabulary';
import { hasQuestionCue } from './lineCues';
import type { TextLine } from './textLine';

/**
 * A nested list that is pasted as plain text can lose its levels. A bullet that marks both a
 * question and its options tells nothing, so its lines are read as unmarked.
 */
export function removeFlattenedBullets(lines: TextLine[]): TextLine[] {
  const question = lines.find((line, index) => {
    const options = lines
      .slice(index + 1, index + 3)
      .filter((next) => isSameLevel(line, next) && isCommonOption(next.text));
    return line.marker?.kind === 'bullet' && options.length === 2 && hasQuestionCue(line);
  });
  if (question === undefined) {
    return lines;
  }
  return lines.map((line) => (isSameLevel(question, line) ? { ...line, marker: undefined } : line));
}

function isSameLevel(line: TextLine, otherLine: TextLine): boolean {
  return line.marker?.style === otherLine.marker?.style && line.indent === otherLine.indent;
}
