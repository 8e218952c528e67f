import { attempt } from 'es-toolkit';
import { LIMITS } from '../../questions';
import { MAX_DRAFT_QUESTION_COUNT } from '../draftRequest';
import { fitOptionalText } from '../fitText';
import { hasAnswerableQuestion, type GeneratedForm } from '../generatedForm';
import { limitQuestions } from '../limitQuestions';
import { repairQuestion } from '../repairQuestion';
import { extractJsonValues } from './extractJsonValues';
import { readObject } from './modelObject';
import { getLargestForm, isQuestionObject, readForm } from './readForm';
import { removeReasoning } from './removeReasoning';

/** About ten times the length of a 40-question draft. Longer output is read as truncated. */
export const MAX_MODEL_OUTPUT_LENGTH = 60_000;

/** Returns a publishable draft, or `undefined` if `text` holds no answerable question. */
export function parseModelOutput(
  text: string,
  maxQuestionCount: number,
): GeneratedForm | undefined {
  const reply = removeReasoning(text).trim().slice(0, MAX_MODEL_OUTPUT_LENGTH);
  const values = extractJsonValues(decodeJsonString(reply));
  const looseQuestions = values.filter((value) => isQuestionObject(readObject(value)));
  // Among drafts of equal size the last one wins, because a model corrects itself afterwards.
  const candidates = [looseQuestions, ...values].reverse().map((value) => readForm(value));
  const { title, questions } = getLargestForm(candidates);

  const questionLimit = Math.min(maxQuestionCount, MAX_DRAFT_QUESTION_COUNT);
  const form = {
    title: fitOptionalText(title, LIMITS.titleLength),
    questions: limitQuestions(questions, questionLimit).map(repairQuestion),
  };
  return hasAnswerableQuestion(form) ? form : undefined;
}

/** Some models encode their JSON a second time, as one string. */
function decodeJsonString(reply: string): string {
  const [, value] = attempt((): unknown => JSON.parse(reply));
  return typeof value === 'string' ? value : reply;
}
