import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DragHandle } from '../../../questions/editorFields/DragHandle';
import { QuestionTypeIcon } from '../../../questions/QuestionTypeIcon';
import { QUESTION_TYPE_LABELS } from '../../../questions/questionTypeLabels';
import {
  Badge,
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useLayout,
} from '../../../ui';
import { formatQuestionLabel } from '../formatQuestionLabel';
import { useEditorStore } from '../state/EditorStoreContext';
import { useQuestionSummary, type QuestionSummary } from './useQuestionSummary';

interface QuestionRowProps {
  questionId: string;
  isDragging: boolean;
  onDragStart(): void;
}

export function QuestionRow({ questionId, isDragging, onDragStart }: QuestionRowProps): ReactNode {
  const styles = useStyles();
  const { gutter, isCompact } = useLayout();
  const { selectQuestion } = useEditorStore();
  const summary = useQuestionSummary(questionId);
  if (summary === undefined) {
    return null;
  }

  const { question, number, isSelected, conditionLabel, badge } = summary;
  const label = formatQuestionLabel(question);
  return (
    <View
      style={[
        styles.row,
        { marginHorizontal: gutter - spacing.sm },
        isSelected && styles.selectedRow,
        isDragging && styles.draggedRow,
      ]}
    >
      <View style={styles.handle}>
        <DragHandle onDragStart={onDragStart} />
      </View>
      <Touchable
        label={`Question ${number}: ${label}`}
        accessibilityHint={compact([formatCaption(summary), conditionLabel, badge?.label]).join(
          ', ',
        )}
        style={styles.button}
        onPress={() => selectQuestion(questionId)}
      >
        {!isCompact && (
          <Text variant="labelMedium" color="onSurfaceVariant" style={styles.number}>
            {number}
          </Text>
        )}
        <QuestionTypeIcon type={question.type} isSelected={isSelected} />
        <View style={styles.texts}>
          <Text
            variant="labelLarge"
            color={question.label.trim() === '' ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={2}
          >
            {label}
          </Text>
          {isCompact && conditionLabel !== undefined ? (
            <ConditionLabel text={formatCaption(summary, conditionLabel)} />
          ) : (
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
              {formatCaption(summary)}
            </Text>
          )}
        </View>
        {!isCompact && conditionLabel !== undefined && (
          <View style={[styles.conditionChip, isSelected && styles.selectedConditionChip]}>
            <ConditionLabel text={conditionLabel} />
          </View>
        )}
        {badge !== undefined && <Badge {...badge} />}
      </Touchable>
    </View>
  );
}

/** Returns `Short text · Required`. `subject` replaces the name of the type. */
function formatCaption({ question }: QuestionSummary, subject?: string): string {
  const text = subject ?? QUESTION_TYPE_LABELS[question.type].name;
  return question.required ? `${text} · Required` : text;
}

function ConditionLabel({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.condition}>
      <Icon name="source-branch" size={14} color="primary" />
      <Text variant="bodySmall" color="primary" numberOfLines={1} style={styles.conditionText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', borderRadius: radii.control },
  selectedRow: { backgroundColor: colors.primaryContainer },
  draggedRow: { backgroundColor: colors.surface, boxShadow: shadows.menu },
  // The handle's touch target extends past the row's edge and over the start of the button.
  handle: { zIndex: 1, flexDirection: 'row', marginLeft: -spacing.xxs, marginRight: -spacing.xxs },
  button: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  number: { minWidth: spacing.md, fontVariant: ['tabular-nums'] },
  texts: { flex: 1, marginLeft: spacing.xxs },
  condition: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  conditionText: { flexShrink: 1 },
  conditionChip: {
    maxWidth: '36%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  selectedConditionChip: { backgroundColor: colors.surface },
}));
