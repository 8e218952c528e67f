import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Menu } from '../overlays/Menu';
import { useMenuAnchor } from '../overlays/useMenuAnchor';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './useFieldStyles';

export interface SelectOption<TValue> {
  value: TValue;
  label: string;
  icon?: IconName;
}

interface SelectProps<TValue> extends FieldProps {
  options: readonly SelectOption<TValue>[];
  value: TValue | undefined;
  onChange(value: TValue): void;
  /** Shown if no option has `value`. */
  placeholder?: string;
  /** A hairline box without a visible label, for filters. */
  isFilter?: boolean;
}

/** Its accessible name is `<label>: <selected option>`. */
export function Select<TValue>(props: SelectProps<TValue>): ReactNode {
  const { options, value, onChange, placeholder = 'Choose', isFilter, ...fieldProps } = props;
  const styles = useFieldStyles();
  const { anchorRef, openMenu, menuProps } = useMenuAnchor();
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? placeholder;
  const items = options.map((option) => ({
    label: option.label,
    icon: option.icon,
    isSelected: option === selectedOption,
    onPress: () => onChange(option.value),
  }));

  return (
    <Field isLabelHidden={isFilter} {...fieldProps}>
      <View ref={anchorRef} collapsable={false}>
        <Touchable
          label={`${props.label}: ${valueLabel}`}
          aria-expanded={menuProps.isVisible}
          onPress={openMenu}
          style={[
            styles.box,
            styles.paddedBox,
            isFilter && styles.hairlineBox,
            props.error !== undefined && styles.invalidBox,
          ]}
        >
          {selectedOption?.icon !== undefined && (
            <Icon name={selectedOption.icon} color="primary" />
          )}
          <Text variant={isFilter ? 'labelLarge' : 'input'} numberOfLines={1} style={styles.value}>
            {valueLabel}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
        <Menu label={props.label} items={items} {...menuProps} />
      </View>
    </Field>
  );
}
