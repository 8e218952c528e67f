import type { FormDefinition } from '../forms';
import type { Question } from '../questions';
import { moveItem } from './arrayEdits';
import { findQuestion } from './questionEdits';
import { assignSection, getSectionTitle } from './sectionEdits';

/** A row of the editor. A heading with an empty `title` ends the section above it. */
export type OutlineItem =
  | { kind: 'heading'; title: string; firstQuestionId: string }
  | { kind: 'question'; questionId: string };

export function buildOutline({ questions }: FormDefinition): OutlineItem[] {
  return questions.flatMap((question, index): OutlineItem[] => {
    const title = getSectionTitle(question);
    const item: OutlineItem = { kind: 'question', questionId: question.id };
    return title === getSectionTitle(questions[index - 1])
      ? [item]
      : [{ kind: 'heading', title, firstQuestionId: question.id }, item];
  });
}

export function getOutlineIndex(outline: OutlineItem[], questionId: string | undefined): number {
  return outline.findIndex((item) => item.kind === 'question' && item.questionId === questionId);
}

/** Moves the question to `outlineIndex`, where it joins the section of the heading above it. */
export function moveQuestion(
  definition: FormDefinition,
  questionId: string,
  outlineIndex: number,
): FormDefinition {
  const outline = buildOutline(definition);
  const questions: Question[] = [];
  let sectionTitle = '';
  for (const item of moveItem(outline, getOutlineIndex(outline, questionId), outlineIndex)) {
    if (item.kind === 'heading') {
      sectionTitle = item.title;
      continue;
    }
    const question = findQuestion(definition, item.questionId);
    if (question !== undefined) {
      questions.push(assignSection(question, sectionTitle));
    }
  }
  return { ...definition, questions };
}
