import { isAnswerable, type ResponseEntry } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnswerView } from '../../../questions/answerViews/AnswerView';
import { BodyText } from '../../../questions/answerViews/BodyText';
import { QUESTION_TYPE_LABELS } from '../../../questions/questionTypeLabels';
import { Badge, createThemedStyles, Icon, spacing, Text, useLayout } from '../../../ui';

interface AnswerRowProps {
  entry: ResponseEntry;
  isDropOff: boolean;
  hasDivider: boolean;
}

export function AnswerRow({ entry, isDropOff, hasDivider }: AnswerRowProps): ReactNode {
  const { question, answer, isReached } = entry;
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isStacked = isCompact || 'body' in question;
  return (
    <View role="listitem" style={[styles.row, hasDivider && styles.divided]}>
      <Icon name={QUESTION_TYPE_LABELS[question.type].icon} style={styles.firstLine} />
      <View style={isStacked ? styles.stackedCells : styles.adjacentCells}>
        <View style={[styles.firstLine, !isStacked && styles.labelCell]}>
          <Text color="onSurfaceVariant">{question.label}</Text>
          {Boolean(question.help) && (
            <Text variant="bodySmall" color="onSurfaceVariant" style={styles.help}>
              {question.help}
            </Text>
          )}
        </View>
        <View style={[styles.answer, !isStacked && styles.answerCell]}>
          {'body' in question && isReached && <BodyText text={question.body} />}
          {answer !== undefined && <AnswerView question={question} answer={answer} />}
          {answer === undefined && !isDropOff && isAnswerable(question) && (
            <Text variant="bodyLarge" color="onSurfaceVariant">
              {getMissingAnswerLabel(entry)}
            </Text>
          )}
          {isDropOff && (
            <View style={styles.badge}>
              <Badge label="Stopped here" tone="warning" icon="circle-half-full" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

function getMissingAnswerLabel({ question, isReached }: ResponseEntry): string {
  if (!isReached) {
    return 'Not reached';
  }
  return question.type === 'consent' ? 'Not agreed' : 'No answer';
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  // Centres a 20 pt line on the answer's 24 pt first line.
  firstLine: { marginTop: 2 },
  stackedCells: { flex: 1, gap: spacing.xxs },
  adjacentCells: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  labelCell: { flex: 5 },
  answerCell: { flex: 7 },
  help: { marginTop: spacing.xxs },
  answer: { gap: spacing.xs },
  badge: { alignItems: 'flex-start' },
}));
