import { partition } from 'es-toolkit';
import { hasAnswerSpace, hasCueOrColon, hasRequiredMark } from './lineCues';
import { getShare, isPlainLine, type TextLine } from './textLine';

/** Reads a leading `* ` as a required mark where the fields without one have no bullet either. */
export function readRequiredBullets(lines: TextLine[]): TextLine[] {
  const [starredLines, otherLines] = partition(lines, isStarred);
  const areRequiredMarks =
    getShare(starredLines, hasCueOrColon) > 0.5 &&
    !starredLines.some(hasRequiredMark) &&
    otherLines.some(
      (line) => isPlainLine(line) && hasAnswerSpace(line) && /\p{L}/u.test(line.text),
    );
  if (!areRequiredMarks) {
    return lines;
  }
  return lines.map((line) =>
    isStarred(line) ? { ...line, marker: undefined, text: `*${line.text}` } : line,
  );
}

function isStarred({ marker }: TextLine): boolean {
  return marker?.style === '*';
}
