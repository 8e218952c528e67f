import { sumBy, uniqBy } from 'es-toolkit';
import type { FormVersion } from '../forms';
import type { Question } from '../questions';
import { DROP_OFF_METRIC } from '../responses';
import type { QuestionCount } from './counts';

export interface DropOffStep {
  question: Question;
  /** The 1-based position in the latest version. Absent for a removed question. */
  questionNumber?: number;
  /** Respondents who abandoned the form while this question was on screen. */
  dropOffCount: number;
  /** Respondents who abandoned it neither here nor at an earlier step. */
  remainingCount: number;
}

/**
 * `versions` is ordered oldest first. Returns the latest version's questions, followed by removed
 * questions that have a drop-off.
 */
export function buildDropOffSteps(
  versions: FormVersion[],
  counts: QuestionCount[],
  responseCount: number,
): DropOffStep[] {
  const questionLists = versions.map(({ definition }) => definition.questions).reverse();
  const currentQuestionCount = questionLists[0]?.length ?? 0;
  const dropOffs = counts.filter(({ metric }) => metric === DROP_OFF_METRIC);

  const steps: DropOffStep[] = [];
  let remainingCount = responseCount;
  for (const [index, question] of uniqBy(questionLists.flat(), ({ id }) => id).entries()) {
    const dropOffCount = sumBy(dropOffs, (row) => (row.questionId === question.id ? row.count : 0));
    const questionNumber = index < currentQuestionCount ? index + 1 : undefined;
    remainingCount -= dropOffCount;
    if (questionNumber !== undefined || dropOffCount > 0) {
      steps.push({ question, questionNumber, dropOffCount, remainingCount });
    }
  }
  return steps;
}
