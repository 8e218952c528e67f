import { attempt } from 'es-toolkit';
import { jsonrepair } from 'jsonrepair';

/** An object with a key, an array of objects, or any array that starts a line. */
const VALUE_START = /\{\s*(?:["'“]|\/[/*]|\w+\s*:)|\[\s*\{|^\[/gm;
const STRING_OR_BRACKET = /"(?:[^"\\\n]|\\.)*"?|[[\]{}]/g;
const ESCAPE_SEQUENCE = /\\(["'\\/bfnrtu])?/g;

/** Returns each top-level JSON object and array in `text`, ignoring the prose around them. */
export function extractJsonValues(text: string): unknown[] {
  const values: unknown[] = [];
  const startPattern = new RegExp(VALUE_START);
  for (let start = startPattern.exec(text); start !== null; start = startPattern.exec(text)) {
    const endIndex = findEndIndex(text, start.index);
    if (endIndex === undefined) {
      break;
    }
    const json = escapeBackslashes(text.slice(start.index, endIndex));
    const [error, value] = attempt((): unknown => JSON.parse(jsonrepair(json)));
    if (error === null) {
      values.push(value);
    }
    startPattern.lastIndex = endIndex;
  }
  return values;
}

/** A truncated value ends after its last complete object, so no partial question is kept. */
function findEndIndex(text: string, startIndex: number): number | undefined {
  const tokenPattern = new RegExp(STRING_OR_BRACKET);
  tokenPattern.lastIndex = startIndex;
  let depth = 0;
  let lastObjectEndIndex: number | undefined;
  for (const { 0: token, index } of text.matchAll(tokenPattern)) {
    if (token === '{' || token === '[') {
      depth += 1;
    } else if (token === '}' || token === ']') {
      depth -= 1;
    }
    if (depth === 0) {
      return index + 1;
    }
    if (token === '}') {
      lastObjectEndIndex = index + 1;
    }
  }
  return lastObjectEndIndex;
}

/** Models write the pattern `\d` with one backslash, which `jsonrepair` would delete. */
function escapeBackslashes(json: string): string {
  return json.replace(ESCAPE_SEQUENCE, (sequence) => (sequence.length === 1 ? '\\\\' : sequence));
}
