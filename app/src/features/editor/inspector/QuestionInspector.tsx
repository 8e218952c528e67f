import { findQuestion, getQuestionNumber } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  Sheet,
  SheetPanel,
  sizes,
  spacing,
  useLayout,
} from '../../../ui';
import { DoneButton } from '../DoneButton';
import { useQuestionActions } from '../outline/useQuestionActions';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { QuestionFields } from './QuestionFields';

/** The selected question's fields: a docked pane at the expanded breakpoint, otherwise a sheet. */
export function QuestionInspector(): ReactNode {
  const styles = useStyles();
  const { isExpanded } = useLayout();
  const { selectQuestion } = useEditorStore();
  const { definition, selectedQuestionId = '', overlay } = useEditorSnapshot();
  const question = findQuestion(definition, selectedQuestionId);
  const closeInspector = (): void => selectQuestion(undefined);
  const panelProps = {
    title: `Question ${getQuestionNumber(definition, selectedQuestionId)}`,
    actions: <InspectorActions questionId={selectedQuestionId} />,
    isScrollable: false,
    onDismiss: closeInspector,
    children: question && (
      <QuestionFields key={question.id} definition={definition} question={question} />
    ),
  };

  if (!isExpanded) {
    return (
      <Sheet
        {...panelProps}
        isFullHeight
        isVisible={question !== undefined && overlay === undefined}
        footer={<DoneButton onPress={closeInspector} />}
      />
    );
  }
  return (
    question && (
      <View role="complementary" aria-label={panelProps.title} style={styles.dockedPane}>
        <SheetPanel {...panelProps} />
      </View>
    )
  );
}

function InspectorActions({ questionId }: { questionId: string }): ReactNode {
  const { duplicateQuestion, deleteQuestion } = useQuestionActions();
  return (
    <>
      <IconButton
        icon="content-copy"
        label="Duplicate question"
        onPress={() => duplicateQuestion(questionId)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete question"
        onPress={() => deleteQuestion(questionId)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dockedPane: {
    width: sizes.sideSheetWidth,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
  },
}));
