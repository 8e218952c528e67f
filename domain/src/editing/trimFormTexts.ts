import { isEqual, zipWith } from 'es-toolkit';
import type { FormDefinition } from '../forms';
import { mapFormTexts } from '../languages';

/**
 * Keyboard suggestions append a space, which would reach export headers and cells. A question with
 * nothing to trim keeps its object identity.
 */
export function trimFormTexts(definition: FormDefinition): FormDefinition {
  const trimmed = mapFormTexts(definition, ({ sourceText }) => sourceText.trim());
  const questions = zipWith(definition.questions, trimmed.questions, (original, copy) =>
    isEqual(original, copy) ? original : copy,
  );
  return { ...trimmed, questions };
}
