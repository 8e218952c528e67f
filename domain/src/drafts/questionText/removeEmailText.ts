import { hasQuestionCue } from './lineCues';
import { BLANK, getShare, isPlainLine, type TextLine } from './textLine';

const HEADER = /^(?:from|to|cc|bcc|sent|date|subject|reply-to|importance|attachments):\s[^_☐○*]/i;
const SUBJECT_PREFIX = /^subject:\s(?:(?:re|fwd?):\s)*/i;
const REPLY_LINE =
  /^On .{4,200} wrote:$|^(?:begin )?(?:original|forwarded) message:?$|^sent from my /i;
const GREETING = /^(?:hi|hello|hey|dear|good (?:morning|afternoon))\b[^?_]{0,30}$/i;
const COVER_NOTE = /^.{16,}[.:?!]$/;
const COVER_NOTE_TOPIC =
  /\b(?:forms?|questions|questionnaire|survey|below|attached|tablet|ipad|kiosk|this|these|here)\b/i;
const SIGN_OFF =
  /^(?:--|(?:(?:many )?thanks(?: \w+){0,2}|thank you|(?:best|kind|warm) (?:regards|wishes)|regards|cheers|(?:yours )?sincerely)(?:[,!.](?: \S+)?)?|best,)$/i;
const MAX_SIGNATURE_LINE_COUNT = 10;

/** Removes the headers, greeting, cover note and signature of an email that contains a form. */
export function removeEmailText(lines: TextLine[]): TextLine[] {
  const isFormQuoted = getShare(lines, (line) => line.isQuoted) > 0.5;
  const bodyLines = lines.filter((line, index) => {
    const isReplyText = isFormQuoted && !line.isQuoted && isProse(line);
    return !isReplyText && !isHeader(lines, index) && !REPLY_LINE.test(line.text);
  });
  return removeSignature(removeCoverNotes(bodyLines));
}

export function findSubjectLine(lines: TextLine[]): TextLine | undefined {
  const line = lines.find(({ text }, index) => SUBJECT_PREFIX.test(text) && isHeader(lines, index));
  return line && { ...line, text: line.text.replace(SUBJECT_PREFIX, '') };
}

export function isHeaderText(text: string): boolean {
  return HEADER.test(text);
}

function isProse(line: TextLine): boolean {
  return isPlainLine(line) && !line.text.includes(BLANK);
}

/** A single `Subject: Maths / Art` inside a form is a question. */
function isHeader(lines: TextLine[], index: number): boolean {
  const [isPreviousHeader, isCurrentHeader, isNextHeader] = [-1, 0, 1].map((offset) =>
    isHeaderText(lines[index + offset]?.text ?? ''),
  );
  return Boolean(isCurrentHeader && (index === 0 || isPreviousHeader || isNextHeader));
}

function removeCoverNotes(lines: TextLine[]): TextLine[] {
  let isInCoverNote = false;
  return lines.filter((line) => {
    const { text } = line;
    const isNoteText =
      SIGN_OFF.test(text) || (COVER_NOTE.test(text) && COVER_NOTE_TOPIC.test(text));
    isInCoverNote = isProse(line) && (GREETING.test(text) || (isInCoverNote && isNoteText));
    return !isInCoverNote;
  });
}

function removeSignature(lines: TextLine[]): TextLine[] {
  const signOffIndex = lines.findIndex(
    (line, index) =>
      index >= lines.length - MAX_SIGNATURE_LINE_COUNT &&
      SIGN_OFF.test(line.text) &&
      lines.slice(index).every((laterLine) => isProse(laterLine) && !hasQuestionCue(laterLine)),
  );
  return signOffIndex === -1 ? lines : lines.slice(0, signOffIndex);
}
