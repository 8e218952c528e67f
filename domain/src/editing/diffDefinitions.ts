import { difference, intersection, isEqual, maxBy, union } from 'es-toolkit';
import { hasSameContent, type FormDefinition } from '../forms';
import type { Question } from '../questions';

const FORM_FIELDS = ['title', 'description', 'language', 'translations'] as const;

export interface QuestionEdit {
  question: Question;
  previous: Question;
  /** The names of the properties that differ. */
  fields: string[];
}

export interface DefinitionDiff {
  /** The names of the properties that differ, other than `questions`. */
  formFields: string[];
  added: Question[];
  edited: QuestionEdit[];
  moved: Question[];
  removed: Question[];
}

export function diffDefinitions(base: FormDefinition, current: FormDefinition): DefinitionDiff {
  const { questions: baseQuestions } = base;
  const { questions } = current;
  const baseQuestionsById = new Map(baseQuestions.map((question) => [question.id, question]));
  const currentIds = questions.map(({ id }) => id);
  const movedIds = listMovedIds([...baseQuestionsById.keys()], currentIds);

  return {
    formFields: FORM_FIELDS.filter((field) => !isEqual(base[field], current[field])),
    added: questions.filter(({ id }) => !baseQuestionsById.has(id)),
    edited: questions.flatMap((question) => {
      const previous = baseQuestionsById.get(question.id) ?? question;
      const fields = listChangedFields(previous, question);
      return fields.length === 0 ? [] : [{ question, previous, fields }];
    }),
    moved: questions.filter(({ id }) => movedIds.includes(id)),
    removed: baseQuestions.filter(({ id }) => !currentIds.includes(id)),
  };
}

function listChangedFields(
  base: Record<string, unknown>,
  current: Record<string, unknown>,
): string[] {
  return union(Object.keys(base), Object.keys(current)).filter(
    (field) =>
      base[field] !== current[field] &&
      !hasSameContent({ value: base[field] }, { value: current[field] }),
  );
}

/** Returns the fewest ids that explain the new order: those outside a longest common subsequence. */
function listMovedIds(baseIds: string[], currentIds: string[]): string[] {
  const commonIds = intersection(currentIds, baseIds);
  const subsequences: { ids: string[]; lastBaseIndex: number }[] = [];
  const getLongestBefore = (baseIndex: number): string[] => {
    const candidates = subsequences.filter(({ lastBaseIndex }) => lastBaseIndex < baseIndex);
    return maxBy(candidates, ({ ids }) => ids.length)?.ids ?? [];
  };

  for (const id of commonIds) {
    const baseIndex = baseIds.indexOf(id);
    subsequences.push({ ids: [...getLongestBefore(baseIndex), id], lastBaseIndex: baseIndex });
  }
  return difference(commonIds, getLongestBefore(baseIds.length));
}
