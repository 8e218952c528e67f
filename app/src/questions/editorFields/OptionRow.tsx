import { LIMITS, splitOptionLines, type ChoiceOption } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  createThemedStyles,
  FieldError,
  formatCount,
  IconButton,
  MenuButton,
  radii,
  spacing,
  TextInput,
  type MenuItem,
} from '../../ui';
import { DragHandle } from './DragHandle';
import { findLengthError } from './findLengthError';
import type { OptionActions } from './useOptionActions';

interface OptionRowProps {
  option: ChoiceOption;
  index: number;
  optionCount: number;
  actions: OptionActions;
  isDragging: boolean;
  onDragStart(): void;
}

export function OptionRow(props: OptionRowProps): ReactNode {
  const { option, index, optionCount, actions, isDragging, onDragStart } = props;
  const styles = useStyles();
  const number = index + 1;
  const isActive = option.id === actions.activeOptionId;
  const error = findOptionError(option.label);
  const moveBy = (offset: number): void => actions.moveOption(option, index + offset);
  const moveItems = compact<MenuItem | false>([
    number > 1 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveBy(-1) },
    number < optionCount && { label: 'Move down', icon: 'arrow-down', onPress: () => moveBy(1) },
  ]);

  /** As in a text editor's list, Return starts the next option, and Return on an empty one ends. */
  function handleReturnKey(): void {
    if (option.label.trim() !== '') {
      actions.addOption(index + 1);
      return;
    }
    Keyboard.dismiss();
    if (optionCount > 1) {
      actions.deleteOption(option);
    }
  }

  return (
    <View style={[styles.container, isDragging && styles.dragged]}>
      <View style={styles.row}>
        <DragHandle onDragStart={onDragStart} />
        <TextInput
          label={`Option ${number}`}
          placeholder={`Option ${number}`}
          // A single-line input would replace pasted line breaks with spaces.
          multiline
          submitBehavior="submit"
          enterKeyHint="next"
          autoFocus={isActive && option.label === ''}
          value={option.label}
          style={styles.input}
          onFocus={() => actions.activateOption(option.id)}
          onChangeText={(label) => actions.changeOption({ ...option, label })}
          onSubmitEditing={handleReturnKey}
        />
        {isActive && moveItems.length > 0 && (
          <MenuButton label={`Move option ${number}`} icon="swap-vertical" items={moveItems} />
        )}
        <IconButton
          icon="close"
          label={`Delete option ${number}`}
          onPress={() => actions.deleteOption(option)}
        />
      </View>
      <View style={[styles.underline, isActive && styles.activeUnderline]}>
        {error !== undefined && (
          <View style={styles.error}>
            <FieldError message={error} />
          </View>
        )}
      </View>
    </View>
  );
}

/** A label keeps several lines only if they would exceed the option limit. */
function findOptionError(label: string): string | undefined {
  const lineCount = splitOptionLines(label).length;
  return lineCount > 1
    ? `A question can have at most ${LIMITS.optionCount} options. Remove some of these ${formatCount(lineCount, 'line')}.`
    : findLengthError(label, LIMITS.optionLabelLength);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { marginHorizontal: spacing.xs, borderRadius: radii.control },
  dragged: { backgroundColor: colors.surface, boxShadow: shadows.menu },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { maxHeight: 240, alignSelf: 'center', paddingHorizontal: 0, paddingVertical: spacing.sm },
  underline: {
    marginHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  activeUnderline: { borderTopColor: colors.primary },
  error: { paddingVertical: spacing.xs },
}));
