import type { ChoiceOption, ChoiceQuestion, Question } from '@form-kiosk/domain';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RenderItem } from 'react-native-draggable-flatlist';
import { Button, FieldError, sizes, spacing, Text } from '../../ui';
import { findTypeProblem } from './findTypeProblem';
import { OptionRow } from './OptionRow';
import { ReorderableList } from './ReorderableList';
import { useOptionActions, type OptionAccessor } from './useOptionActions';

interface OptionListProps {
  question: Question;
  accessor: OptionAccessor;
  shouldFlagEmptyFields: boolean;
  header: ReactNode;
  footer: ReactNode;
}

/**
 * The scrolling body of the question inspector. Rows cannot be dragged inside another scroll view,
 * so the other fields are this list's `header` and `footer`. A type without options has no rows.
 */
export function OptionList(props: OptionListProps): ReactNode {
  const { question, accessor, shouldFlagEmptyFields, header, footer } = props;
  const actions = useOptionActions(accessor);
  const isChoice = 'options' in question;
  const options = isChoice ? question.options : [];
  const optionCount = options.length;
  const error = isChoice ? findOptionsError(question, shouldFlagEmptyFields) : undefined;

  const renderOption = useCallback<RenderItem<ChoiceOption>>(
    ({ item, getIndex, drag, isActive }) => (
      <OptionRow
        option={item}
        index={getIndex() ?? 0}
        optionCount={optionCount}
        actions={actions}
        isDragging={isActive}
        onDragStart={drag}
      />
    ),
    [actions, optionCount],
  );

  return (
    <ReorderableList
      data={options}
      // The list memoizes its rows, and does not re-render one whose index changed.
      extraData={options.map(({ id }) => id).join()}
      keyExtractor={({ id }) => id}
      renderItem={renderOption}
      handleColumnWidth={spacing.xs + sizes.touchTarget}
      onMove={actions.moveOption}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isChoice && <OptionsLabel />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isChoice && (
            <Button
              label="Add option"
              icon="plus"
              variant="text"
              style={styles.addButton}
              onPress={() => actions.addOption(optionCount)}
            />
          )}
          {error !== undefined && <FieldError message={error} />}
          <View style={[styles.fields, !isChoice && styles.spacedFields]}>{footer}</View>
        </View>
      }
    />
  );
}

function OptionsLabel(): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        Options
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        Paste a list to add several
      </Text>
    </View>
  );
}

function findOptionsError(
  question: ChoiceQuestion,
  shouldFlagEmptyFields: boolean,
): string | undefined {
  if (shouldFlagEmptyFields) {
    return findTypeProblem(question);
  }
  const options = question.options.filter(({ label }) => label.trim() !== '');
  return options.length === 0 ? undefined : findTypeProblem({ ...question, options });
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  label: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
  fields: { gap: spacing.md },
  spacedFields: { paddingTop: spacing.md },
});
