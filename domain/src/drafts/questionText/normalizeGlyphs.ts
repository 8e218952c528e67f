import { BLANK, CHECKBOX, DATE_BLANK, GAP, RADIO } from './textLine';

/** Applied in order. U+F000 to U+F0FF are the Symbol and Wingdings glyphs of word processors. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\\([_*#.()[\]-])/g, '$1'],
  [/\[[ xX_✓]{0,3}\]|[☑☒□▢◻⬜❏❐❑❒\uF06F-\uF072\uF0A8\uF0FE]\uFE0F?/g, CHECKBOX],
  [/\(_{2,9}\)[ _-]*_/g, BLANK],
  [/\([ _]{1,3}\)|(?<!\S)\(\)|（ {0,3}）|[◯⚪❍◉\uF06D\uF0A1]\uFE0F?|🔘/gu, RADIO],
  [/[\uF000-\uF0FF]/g, '•'],
  [/^(\d)\uFE0F?\u20E3/g, '$1.'],
  [/\|(?:_{1,4}\|)+|（ {4,}）|click (?:or tap )?here to enter text\.?/gi, BLANK],
  [/click (?:or tap|here) to enter a date\.?/gi, DATE_BLANK],
  [/[_＿](?: ?[_＿])+|\.(?! \.{4})(?: ?\.){3,}|…[….]+/g, BLANK],
  [/___ ?[/.] ?___ ?[/.] ?(?:20)?___/g, DATE_BLANK],
  [/___(?: ?[-:] ?___)+/g, BLANK],
  [/[ \t]{2,}/g, GAP],
  // Dots between a question and its boxes are a leader, not a blank.
  [/(?<=\?)\s?___(?=[^_:?]{1,200}[☐○]$)/g, ''],
  // A survey prints each option's code after it: `Good  (2)` or `Good ...... 2`.
  [/^([^()]+)\t\(\d{1,2}\)$/g, '$1'],
  [/^([\p{L}\d][^_:?\t]{0,80})\t?___\s?\d{1,2}$/gu, `${RADIO} $1`],
  // A box after a lone option, and a required mark before a number, move to the usual side.
  [/^((?:\p{L}{2}|\d+[^\d.)\t])[^☐○?:*_]{0,80})\s([☐○])$/gu, '$2 $1'],
  [/^\* (\d{1,3}\.) /g, '$1 *'],
  // A typed letter O is a radio button after a label or a gap.
  [/(?<=^|[?:] )[Oo](?= [^\t]{1,60}\t[Oo] )|(?<=\t)[Oo](?= \S)/g, RADIO],
  [/(?<=[?:] )O(?= [^?]{1,60} O )|(?<=[?:] O [^?]{1,200} )O(?= \S)/g, RADIO],
];

const MARKDOWN_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\*\*(?=[^\s*])(.{1,1000}?)\*\*(?!\*)/g, '$1'],
  [/(?<!\S)(__?)(?=[\p{L}(])([^_]{1,300})(?<=\S)\1(?![_\p{L}])/gu, '$2'],
  [/(?<!\S)\*(?=[\p{L}(])([^*_\t]{1,300})(?<=[^\s\\])\*/gu, '$1'],
  [/\[([^[\]]{1,300})\]\((?:https?|mailto):[^\s()]{1,500}\)/g, '$1'],
  [/`([^`]{1,300})`/g, '$1'],
];

/** Removes inline Markdown and gives blanks, boxes and wide spaces one spelling each. */
export function normalizeGlyphs(text: string): string {
  let normalizedText = /^\|(?!_)/.test(text) ? convertTableRow(text) : text;
  for (const [pattern, replacement] of [...MARKDOWN_REPLACEMENTS, ...REPLACEMENTS]) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.trim();
}

/** An empty last cell of a Markdown table is the space for the answer. */
function convertTableRow(row: string): string {
  return row.replace(/\| *\|$/, `|${BLANK}`).replaceAll('|', GAP);
}
