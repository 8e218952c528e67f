import { findQuestion, getQuestionNumber } from '@form-kiosk/domain';
import { useState, type ReactNode } from 'react';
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
  const { isExpanded, isShort } = useLayout();
  const { selectQuestion } = useEditorStore();
  const { definition, selectedQuestionId = '', overlay } = useEditorSnapshot();
  const { duplicateQuestion, deleteQuestion } = useQuestionActions();
  const [copyId, setCopyId] = useState<string>();
  const question = findQuestion(definition, selectedQuestionId);

  function closeInspector(): void {
    setCopyId(undefined);
    selectQuestion(undefined);
  }

  const number = getQuestionNumber(definition, selectedQuestionId);
  const panelProps = {
    // A sheet covers the list, so only its title shows that Duplicate opened a copy.
    title: selectedQuestionId === copyId ? `Question ${number} (copy)` : `Question ${number}`,
    actions: (
      <>
        <IconButton
          icon="content-copy"
          label="Duplicate question"
          onPress={() => setCopyId(duplicateQuestion(selectedQuestionId))}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete question"
          onPress={() => deleteQuestion(selectedQuestionId)}
        />
      </>
    ),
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
        footer={!isShort && <DoneButton onPress={closeInspector} />}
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

const useStyles = createThemedStyles(({ colors }) => ({
  dockedPane: {
    width: sizes.sideSheetWidth,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
  },
}));
