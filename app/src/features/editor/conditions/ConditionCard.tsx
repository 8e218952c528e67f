import {
  createCondition,
  findConditionProblem,
  findQuestion,
  hasOperand,
  listConditionOperators,
  listConditionSources,
} from '@form-kiosk/domain';
import type { Condition, FormDefinition, Question } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  FieldError,
  Icon,
  radii,
  Select,
  spacing,
  Switch,
  Text,
} from '../../../ui';
import { formatNumberedLabel } from '../formatQuestionLabel';
import { formatOperator } from './formatCondition';
import { OperandField } from './OperandField';

interface ConditionCardProps {
  definition: FormDefinition;
  question: Question;
  onChange(condition: Condition | undefined): void;
}

export function ConditionCard({ definition, question, onChange }: ConditionCardProps): ReactNode {
  const styles = useStyles();
  const { condition } = question;
  const sources = listConditionSources(definition, question.id);
  const nearestSource = sources.at(-1);
  const source = findQuestion(definition, condition?.questionId);
  const problem = findConditionProblem(question, definition.questions);
  const isUnavailable = condition === undefined && nearestSource === undefined;

  return (
    <View style={[styles.card, condition !== undefined && styles.expandedCard]}>
      <View style={styles.header}>
        <Icon name="source-branch" color={isUnavailable ? 'onSurfaceVariant' : 'primary'} />
        <View style={styles.title}>
          <Text variant="titleSmall">Show only if</Text>
          {isUnavailable && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              Needs an earlier question to depend on.
            </Text>
          )}
        </View>
        <Switch
          label="Show only if"
          value={condition !== undefined}
          isDisabled={isUnavailable}
          onChange={(isOn) =>
            onChange(isOn && nearestSource ? createCondition(nearestSource) : undefined)
          }
        />
      </View>
      {condition !== undefined && sources.length > 0 && (
        <Select
          label="Earlier question"
          isLabelHidden
          placeholder="Choose an earlier question"
          options={sources.map((value) => ({
            value,
            label: formatNumberedLabel(definition, value),
          }))}
          value={source}
          onChange={(newSource) =>
            onChange(newSource === source ? condition : createCondition(newSource))
          }
        />
      )}
      {condition !== undefined && source !== undefined && sources.includes(source) && (
        <Comparison key={source.id} condition={condition} source={source} onChange={onChange} />
      )}
      {problem !== undefined && <FieldError message={problem} />}
    </View>
  );
}

interface ComparisonProps {
  condition: Condition;
  source: Question;
  onChange(condition: Condition): void;
}

function Comparison({ condition, source, onChange }: ComparisonProps): ReactNode {
  const styles = useStyles();
  const operators = listConditionOperators(source);
  return (
    <View style={styles.comparison}>
      <Select
        label="Comparison"
        isLabelHidden
        options={operators.map((value) => ({ value, label: formatOperator(value, source) }))}
        value={condition.operator}
        style={styles.operator}
        onChange={(operator) => onChange(createCondition(source, operator, condition.value))}
      />
      {hasOperand(condition.operator) && operators.includes(condition.operator) && (
        <View style={styles.operand}>
          <OperandField
            source={source}
            value={condition.value}
            onChange={(value) => onChange({ ...condition, value })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  expandedCard: { paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.xxs },
  comparison: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  operator: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
  operand: { flexGrow: 8, flexBasis: 140 },
}));
