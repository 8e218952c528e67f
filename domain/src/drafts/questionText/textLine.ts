import type { QuestionType } from '../../questions';

/** `normalizeGlyphs` rewrites every blank, box and wide space to one of these. */
export const BLANK = '___';
export const DATE_BLANK = '___/___';
export const CHECKBOX = '☐';
export const RADIO = '○';
export const GAP = '\t';

/** Right-aligned numbers, lost bullets and inexact typing shift the items of one list by a space. */
export const INDENT_TOLERANCE = 1;

export interface ListMarker {
  kind: 'number' | 'letter' | 'bullet' | 'checkbox' | 'radio';
  /** Equal for the items of one list: `1.`, `(a)`, `-`. */
  style: string;
  /** One-based position, for numbers and letters. */
  ordinal?: number;
  /** Set if the marker is content when the line is an option, as in `1 Year`. */
  optionPrefix?: string;
}

/** One logical line. Each stage of `parseQuestionText` maps an array of these to another. */
export interface TextLine {
  /** The indexes of the pasted lines whose text this line holds. */
  sourceIndexes: number[];
  /** Without the marker. */
  text: string;
  /** The text before `extractInlineOptions` split it, for a line that proves to be an option. */
  fullText?: string;
  indent: number;
  /** The length of the last pasted line, with its indent and marker. */
  width: number;
  isQuoted: boolean;
  marker?: ListMarker;
  /** Set if the line is formatted as a heading. Equal for headings with the same formatting. */
  headingStyle?: string;
  options: string[];
  hasCheckboxes?: boolean;
  help?: string;
  /** The type that an adjacent line such as `Your answer` or `Mark only one oval` implies. */
  typeHint?: QuestionType;
}

/** Returns `line` with `changes`, as the holder of the text of `mergedLines` too. */
export function mergeLines(
  line: TextLine,
  mergedLines: TextLine[],
  changes: Partial<TextLine>,
): TextLine {
  const sourceIndexes = [line, ...mergedLines].flatMap((source) => source.sourceIndexes);
  return { ...line, ...changes, sourceIndexes };
}

export function isPlainLine(line: TextLine): boolean {
  return line.marker === undefined && line.headingStyle === undefined;
}

export function hasSameIndent(line: TextLine, otherLine: TextLine | undefined): boolean {
  return otherLine !== undefined && Math.abs(line.indent - otherLine.indent) <= INDENT_TOLERANCE;
}

export function hasBoxMarker({ marker }: TextLine): boolean {
  return marker?.kind === 'checkbox' || marker?.kind === 'radio';
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for no items. */
export function getShare<TItem>(items: TItem[], predicate: (item: TItem) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
