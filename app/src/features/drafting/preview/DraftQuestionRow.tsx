import type { GeneratedQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuestionTypeIcon } from '../../../questions/QuestionTypeIcon';
import { createThemedStyles, spacing, Text, useLayout } from '../../../ui';
import { describeQuestion } from './describeQuestion';

interface DraftQuestionRowProps {
  question: GeneratedQuestion;
  number: number;
  startsSection: boolean;
}

export function DraftQuestionRow({
  question,
  number,
  startsSection,
}: DraftQuestionRowProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const requiredSuffix = isCompact && question.required ? ' · Required' : '';
  return (
    <View accessible role="listitem" style={styles.item}>
      {startsSection && question.sectionTitle !== undefined && (
        <Text variant="titleSmall" style={styles.sectionTitle}>
          {question.sectionTitle}
        </Text>
      )}
      <View style={styles.row}>
        {!isCompact && (
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.number}>
            {number}
          </Text>
        )}
        <QuestionTypeIcon type={question.type} />
        <View style={styles.texts}>
          <Text variant="labelLarge">{question.label}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {describeQuestion(question) + requiredSuffix}
          </Text>
        </View>
        {!isCompact && question.required && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            Required
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  sectionTitle: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  number: { minWidth: spacing.md },
  texts: { flex: 1 },
}));
