import { LIMITS, QUESTION_TYPES } from '../questions';

/**
 * Returns the system instruction for every engine. It describes the output shape because not every
 * engine shows the schema to its model, and it is short because Apple's model has 4,096 tokens.
 */
export function buildDraftInstruction(maxQuestionCount: number): string {
  return [
    'You design forms that people fill in on a kiosk tablet. The user describes one form.',
    'Reply with one JSON object and no other text:',
    '{"title":"...","questions":[{"label":"...","type":"short_text","required":true}]}',
    `type is one of: ${QUESTION_TYPES.join(', ')}.`,
    'Add these fields only where they apply:',
    '- options: the choices of single_choice and multi_choice, as strings.',
    `- ratingMax: ${LIMITS.minRatingScale} to ${LIMITS.maxRatingScale}, for rating. nps is a fixed scale from 0 to 10.`,
    '- min, max: the limits of a number.',
    '- minLength, maxLength, pattern (a regular expression): the limits of a text.',
    '- body: the text that a consent or statement shows.',
    '- help: one short hint.',
    '- sectionTitle: the same title on consecutive questions, in forms of more than 8 questions.',
    `Write at most ${maxQuestionCount} questions. Cover what the description names, most important first when there is not room for all, and add nothing unrelated.`,
    'Write short labels in the language of the description. Never write ids or null values.',
    'If the description is not of a form, reply with an empty questions array.',
  ].join('\n');
}
