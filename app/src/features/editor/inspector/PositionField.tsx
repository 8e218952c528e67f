import { buildOutline, getOutlineIndex, getQuestionNumber, moveQuestion } from '@form-kiosk/domain';
import type { FormDefinition, Question } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FieldRow } from '../../../questions/editorFields/FieldRow';
import { Button, Field } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';

interface PositionFieldProps {
  definition: FormDefinition;
  question: Question;
}

/** The alternative to dragging. A step across a heading changes the section but not the number. */
export function PositionField({ definition, question }: PositionFieldProps): ReactNode {
  const { state, editDefinition } = useEditorStore();
  const outline = buildOutline(definition);
  const outlineIndex = getOutlineIndex(outline, question.id);

  function moveBy(offset: number): void {
    editDefinition((current) => moveQuestion(current, question.id, outlineIndex + offset));
    AccessibilityInfo.announceForAccessibility(formatPosition(state.definition, question.id));
  }

  return (
    <Field label={formatPosition(definition, question.id)}>
      <FieldRow>
        <Button
          label="Move up"
          icon="arrow-up"
          shouldGrow
          isDisabled={outlineIndex === 0}
          onPress={() => moveBy(-1)}
        />
        <Button
          label="Move down"
          icon="arrow-down"
          shouldGrow
          isDisabled={outlineIndex === outline.length - 1}
          onPress={() => moveBy(1)}
        />
      </FieldRow>
    </Field>
  );
}

/** Returns `Position 5 of 7, in “Your visit”`. */
function formatPosition(definition: FormDefinition, questionId: string): string {
  const number = getQuestionNumber(definition, questionId);
  const sectionTitle = definition.questions[number - 1]?.sectionTitle;
  const position = `Position ${number} of ${definition.questions.length}`;
  return sectionTitle ? `${position}, in “${sectionTitle}”` : position;
}
