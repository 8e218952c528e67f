import { limitQuestions, parseQuestionText, type DraftRequest, type GeneratedForm } from '../src';
import { CANNED_DRAFTS, GENERAL_FEEDBACK_DRAFT } from './cannedDrafts';

const MIN_LISTED_FIELD_COUNT = 2;

/** Returns what a model would reply to `request`. The app's and the server's fake engines use it. */
export function generateCannedDraftText({ prompt, maxQuestionCount }: DraftRequest): string {
  const { title, questions } = selectDraft(prompt);
  return JSON.stringify({ title, questions: limitQuestions(questions, maxQuestionCount) });
}

function selectDraft(prompt: string): GeneratedForm {
  const cannedDraft = CANNED_DRAFTS.find(({ topic }) => topic.test(prompt));
  if (cannedDraft !== undefined) {
    return cannedDraft;
  }
  const parsedDraft = parseQuestionText(prompt);
  return parsedDraft.questions.length >= MIN_LISTED_FIELD_COUNT
    ? parsedDraft
    : GENERAL_FEEDBACK_DRAFT;
}
