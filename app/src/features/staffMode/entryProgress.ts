import { isAnswerable, type EvaluatedQuestion } from '@form-kiosk/domain';

interface Progress {
  fraction: number;
  /** Such as `3 of 5`. */
  text: string;
}

export interface Section {
  title: string;
  firstQuestionId: string;
  progress: Progress;
}

/** Counts the valid answers among the visible questions that take one. */
export function measureProgress(evaluatedQuestions: EvaluatedQuestion[]): Progress {
  const questionCount = evaluatedQuestions.filter(({ question }) => isAnswerable(question)).length;
  const answerCount = evaluatedQuestions.filter(({ result }) => result.status === 'valid').length;
  return questionCount === 0
    ? { fraction: 0, text: '' }
    : { fraction: answerCount / questionCount, text: `${answerCount} of ${questionCount}` };
}

/** Returns each run of consecutive questions that share a section title. */
export function listSections(evaluatedQuestions: EvaluatedQuestion[]): Section[] {
  const runs: (Omit<Section, 'progress'> & { members: EvaluatedQuestion[] })[] = [];
  for (const member of evaluatedQuestions) {
    const title = member.question.sectionTitle?.trim() ?? '';
    const lastRun = runs.at(-1);
    if (lastRun?.title === title) {
      lastRun.members.push(member);
    } else {
      runs.push({ title, firstQuestionId: member.question.id, members: [member] });
    }
  }
  return runs
    .filter(({ title }) => title !== '')
    .map(({ members, ...section }) => ({ ...section, progress: measureProgress(members) }));
}
