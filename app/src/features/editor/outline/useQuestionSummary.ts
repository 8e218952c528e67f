import {
  findConditionProblem,
  findQuestion,
  getQuestionNumber,
  hasSameContent,
  listQuestionProblems,
} from '@form-kiosk/domain';
import type { FormDefinition, Question } from '@form-kiosk/domain';
import type { ComponentProps } from 'react';
import type { Badge } from '../../../ui';
import { formatCondition } from '../conditions/formatCondition';
import { useEditorSelector } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';

type BadgeProps = ComponentProps<typeof Badge>;

export interface QuestionSummary {
  question: Question;
  number: number;
  isSelected: boolean;
  /** Such as `Only if “A meeting”`. Undefined without a valid condition. */
  conditionLabel: string | undefined;
  badge: BadgeProps | undefined;
}

/** Returns undefined for a deleted question whose row has not unmounted yet. */
export function useQuestionSummary(questionId: string): QuestionSummary | undefined {
  const { publishedVersion } = useStoredForm();
  const selection = useEditorSelector(
    ({ definition, selectedQuestionId, shouldFlagEmptyFields }) => {
      const question = findQuestion(definition, questionId);
      if (question === undefined) {
        return undefined;
      }
      const isConditionValid = findConditionProblem(question, definition.questions) === undefined;
      const condition = isConditionValid ? question.condition : undefined;
      return {
        question,
        number: getQuestionNumber(definition, questionId),
        isSelected: questionId === selectedQuestionId,
        conditionLabel: condition && formatCondition(condition, definition),
        isConditionValid,
        shouldFlagEmptyFields,
      };
    },
  );
  if (selection === undefined) {
    return undefined;
  }

  const { isConditionValid, shouldFlagEmptyFields, ...summary } = selection;
  if (!isConditionValid) {
    return { ...summary, badge: { label: 'Fix rule', tone: 'error', icon: 'source-branch' } };
  }
  if (shouldFlagEmptyFields && listQuestionProblems(summary.question).length > 0) {
    return { ...summary, badge: { label: 'Fix', tone: 'error', icon: 'alert-circle' } };
  }
  const badge = publishedVersion && findChangeBadge(summary.question, publishedVersion.definition);
  return { ...summary, badge };
}

function findChangeBadge(question: Question, published: FormDefinition): BadgeProps | undefined {
  const publishedQuestion = findQuestion(published, question.id);
  if (publishedQuestion === undefined) {
    return { label: 'New', tone: 'warning' };
  }
  return hasSameContent(publishedQuestion, question)
    ? undefined
    : { label: 'Edited', tone: 'warning' };
}
