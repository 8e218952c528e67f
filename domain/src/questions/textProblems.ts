import { countCodePoints } from '../text';

/** Returns one message if `text` exceeds `maxLength` code points, otherwise none. */
export function listLengthProblems(
  fieldName: string,
  text: string | undefined,
  maxLength: number,
): string[] {
  if (text === undefined || countCodePoints(text.trim()) <= maxLength) {
    return [];
  }
  return [`Shorten the ${fieldName} to ${maxLength.toLocaleString('en-US')} characters or fewer.`];
}

export function listRequiredTextProblems(
  fieldName: string,
  text: string,
  maxLength: number,
): string[] {
  return text.trim() === ''
    ? [`Enter the ${fieldName}.`]
    : listLengthProblems(fieldName, text, maxLength);
}
