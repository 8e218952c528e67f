import * as domain from '@form-kiosk/domain';
import type { FormDefinition, Question, QuestionType } from '@form-kiosk/domain';
import { differenceBy } from 'es-toolkit';
import { useServices } from '../../../services/useServices';
import { useSnackbar } from '../../../ui';
import { formatInvalidConditions } from '../conditions/formatInvalidConditions';
import { useEditorStore } from '../state/EditorStoreContext';

interface QuestionActions {
  /** With `sectionTitle`, the question of the selected type starts that section. */
  openQuestionTypes(sectionTitle?: string): void;
  addQuestion(type: QuestionType, sectionTitle?: string): void;
  /** Returns the id of the copy, or undefined at the question limit. */
  duplicateQuestion(questionId: string): string | undefined;
  deleteQuestion(questionId: string): void;
  dropQuestion(questionId: string, outlineIndex: number): void;
}

export function useQuestionActions(): QuestionActions {
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const { state, editDefinition, selectQuestion, openOverlay } = useEditorStore();
  const isFull = (): boolean => state.definition.questions.length >= domain.LIMITS.questionCount;

  /** Undo restores only the question's position and section, so that later edits remain. */
  function offerUndo(message: string, previous: FormDefinition, questionId: string): void {
    showSnackbar(message, {
      label: 'Undo',
      onPress: () =>
        editDefinition((definition) => domain.restoreQuestion(definition, previous, questionId)),
    });
  }

  /** Returns a warning if the last edit invalidated a condition that was valid in `previous`. */
  function findConditionWarning(previous: FormDefinition): string | undefined {
    const questions = differenceBy(
      domain.listQuestionsWithInvalidCondition(state.definition),
      domain.listQuestionsWithInvalidCondition(previous),
      ({ id }: Question) => id,
    );
    return questions.length === 0
      ? undefined
      : formatInvalidConditions(state.definition, questions);
  }

  return {
    openQuestionTypes(sectionTitle) {
      openOverlay(isFull() ? { kind: 'questionLimit' } : { kind: 'questionTypes', sectionTitle });
    },
    addQuestion(type, sectionTitle) {
      const question = { ...domain.createQuestion(type, generateId), sectionTitle };
      const previousQuestionId = sectionTitle === undefined ? state.selectedQuestionId : undefined;
      editDefinition((definition) => domain.addQuestion(definition, question, previousQuestionId));
      selectQuestion(question.id);
    },
    duplicateQuestion(questionId) {
      if (isFull()) {
        openOverlay({ kind: 'questionLimit' });
        return undefined;
      }
      editDefinition((definition) => domain.duplicateQuestion(definition, questionId, generateId));
      const copyIndex = domain.getQuestionNumber(state.definition, questionId);
      const copyId = state.definition.questions[copyIndex]?.id;
      selectQuestion(copyId);
      return copyId;
    },
    deleteQuestion(questionId) {
      const previous = state.definition;
      selectQuestion(undefined);
      editDefinition((definition) => domain.removeQuestion(definition, questionId));
      const warning = findConditionWarning(previous);
      const message = warning === undefined ? 'Question deleted' : `Question deleted. ${warning}`;
      offerUndo(message, previous, questionId);
    },
    dropQuestion(questionId, outlineIndex) {
      const previous = state.definition;
      editDefinition((definition) => domain.moveQuestion(definition, questionId, outlineIndex));
      const warning = findConditionWarning(previous);
      if (warning !== undefined) {
        offerUndo(warning, previous, questionId);
      }
    },
  };
}
