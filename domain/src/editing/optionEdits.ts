import type { GenerateId } from '../id';
import { LIMITS, type ChoiceOption } from '../questions';

const LINE_BREAK = /[\n\r\v\u2028\u2029]/;
const LEADING_BULLET = /^([-*–]\s|[•◦▪●○☐□])\s*/;

/** Returns the non-empty lines of `text`, without list bullets. */
export function splitOptionLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim().replace(LEADING_BULLET, ''))
    .filter((line) => line !== '');
}

/**
 * Replaces the option with the id of `edited`. Each further line of its label becomes a new option.
 * If that would exceed `LIMITS.optionCount`, the label keeps all its lines.
 */
export function replaceOption(
  options: ChoiceOption[],
  edited: ChoiceOption,
  generateId: GenerateId,
): ChoiceOption[] {
  const [firstLine = '', ...otherLines] = splitOptionLines(edited.label);
  const shouldSplit =
    LINE_BREAK.test(edited.label) && options.length + otherLines.length <= LIMITS.optionCount;
  const replacements = shouldSplit
    ? [{ ...edited, label: firstLine }, ...otherLines.map((label) => ({ id: generateId(), label }))]
    : [edited];
  return options.flatMap((option) => (option.id === edited.id ? replacements : [option]));
}
