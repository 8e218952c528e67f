import { getQuestionNumber, listQuestionsWithInvalidCondition } from '@form-kiosk/domain';
import type { FormDefinition } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice, spacing } from '../../../ui';
import { useEditorStore } from '../state/EditorStoreContext';
import { formatInvalidConditions } from './formatInvalidConditions';

interface DependentsNoticeProps {
  definition: FormDefinition;
  sourceId: string;
}

/** Reports the conditions on question `sourceId` that its type, options or position invalidate. */
export function DependentsNotice({ definition, sourceId }: DependentsNoticeProps): ReactNode {
  const { selectQuestion } = useEditorStore();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const dependents = listQuestionsWithInvalidCondition(definition).filter(
    ({ condition }) => condition?.questionId === sourceId,
  );
  const [first] = dependents;
  // Above the keyboard, the notice would leave no space for the focused field.
  if (first === undefined || isKeyboardVisible) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="source-branch"
      title={formatInvalidConditions(definition, dependents)}
      actions={[
        {
          label: `Open question ${getQuestionNumber(definition, first.id)}`,
          onPress: () => selectQuestion(first.id),
        },
      ]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
