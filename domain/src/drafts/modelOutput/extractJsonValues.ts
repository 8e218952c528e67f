import { attempt } from 'es-toolkit';
import { jsonrepair } from 'jsonrepair';

/** An object with a key, an array of objects, or any array that starts a line. */
const VALUE_START = /\{\s*(?:["'“]|\/[/*]|\w+\s*:)|\[\s*\{|^\[/gm;
/** A string spans lines only if a delimiter follows it, so a stray quote affects one line. */
const TOKEN = /"(?:[^"\\]|\\.){0,2000}"(?=[,}\]])|"(?:[^"\\\n]|\\.)*"?|[[\]{}]|```/g;
const CODE_FENCE = '```';
/** `jsonrepair` takes quadratic time to close deeply nested brackets. */
const MAX_BRACKET_DEPTH = 20;
/**
 * `jsonrepair` copies its output at each syntax error, so its input is bounded to keep the total
 * time linear. The bound is about twice the length that any engine's token limit allows.
 */
const MAX_REPAIR_LENGTH = 20_000;
const ESCAPE_SEQUENCE = /\\(["'\\/bfnrtu])?/g;

interface Span {
  /** Empty if the span holds no complete object. */
  json: string;
  /** The index at which the search for the next value resumes. */
  nextIndex: number;
}

/** Returns each top-level JSON object and array in `text`, ignoring the prose around them. */
export function extractJsonValues(text: string): unknown[] {
  const values: unknown[] = [];
  const startPattern = new RegExp(VALUE_START);
  for (let start = startPattern.exec(text); start !== null; start = startPattern.exec(text)) {
    const { json, nextIndex } = readSpan(text, start.index);
    startPattern.lastIndex = nextIndex;
    if (json === '') {
      continue;
    }
    const [error, value] = attempt(() => parseJson(escapeBackslashes(json)));
    if (error === null) {
      values.push(value);
    }
  }
  return values;
}

/** Invalid JSON that is longer than `MAX_REPAIR_LENGTH` is read as truncated at that length. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return JSON.parse(jsonrepair(readSpan(json.slice(0, MAX_REPAIR_LENGTH), 0).json));
  }
}

/** A truncated value ends after its last complete object, so no partial question is kept. */
function readSpan(text: string, startIndex: number): Span {
  const tokenPattern = new RegExp(TOKEN);
  tokenPattern.lastIndex = startIndex;
  let depth = 0;
  let objectEndIndex = startIndex;
  for (const { 0: token, index } of text.matchAll(tokenPattern)) {
    if (token === CODE_FENCE || depth > MAX_BRACKET_DEPTH) {
      return { json: text.slice(startIndex, objectEndIndex), nextIndex: index };
    }
    if (token === '{' || token === '[') {
      depth += 1;
    } else if (token === '}' || token === ']') {
      depth -= 1;
    }
    if (depth === 0) {
      return { json: text.slice(startIndex, index + 1), nextIndex: index + 1 };
    }
    if (token === '}') {
      objectEndIndex = index + 1;
    }
  }
  return { json: text.slice(startIndex, objectEndIndex), nextIndex: text.length };
}

/** Models write the pattern `\d` with one backslash, which `jsonrepair` would delete. */
function escapeBackslashes(json: string): string {
  return json.replace(ESCAPE_SEQUENCE, (sequence) => (sequence.length === 1 ? '\\\\' : sequence));
}
