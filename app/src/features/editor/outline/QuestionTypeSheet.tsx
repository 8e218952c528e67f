import { QUESTION_TYPES } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionTypeIcon } from '../../../questions/QuestionTypeIcon';
import { QUESTION_TYPE_LABELS } from '../../../questions/questionTypeLabels';
import { Button, createThemedStyles, radii, Sheet, spacing, Text, Touchable } from '../../../ui';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';
import { useIsPhoneLayout } from '../useIsPhoneLayout';
import { useQuestionActions } from './useQuestionActions';

export function QuestionTypeSheet(): ReactNode {
  const styles = useStyles();
  const isPhoneLayout = useIsPhoneLayout();
  const { openOverlay, closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  const { addQuestion } = useQuestionActions();
  const isVisible = overlay?.kind === 'questionTypes';
  const sectionTitle = isVisible ? overlay.sectionTitle : undefined;
  const addSectionButton = (
    <Button
      label="Add section"
      icon="format-section"
      shouldGrow
      onPress={() => openOverlay({ kind: 'newSection' })}
    />
  );

  return (
    <Sheet
      title={sectionTitle === undefined ? 'Add a question' : `First question in “${sectionTitle}”`}
      isVisible={isVisible}
      onDismiss={closeOverlay}
      footer={isPhoneLayout && sectionTitle === undefined && addSectionButton}
    >
      <View style={styles.grid}>
        {QUESTION_TYPES.map((type) => (
          <Touchable
            key={type}
            label={QUESTION_TYPE_LABELS[type].name}
            style={styles.cell}
            onPress={() => addQuestion(type, sectionTitle)}
          >
            <QuestionTypeIcon type={type} />
            <Text variant="labelMedium" style={styles.name}>
              {QUESTION_TYPE_LABELS[type].name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.control,
  },
  name: { textAlign: 'center' },
}));
