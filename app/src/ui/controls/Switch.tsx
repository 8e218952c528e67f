import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';
import { ListRow } from '../layout/ListRow';
import { useAppTheme } from '../theme/theme';
import { sizes } from '../theme/tokens';

const THUMB_COLORS = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.target}>
      <PaperSwitch
        // React Native's Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.primary, false: colors.outline }}
        ios_backgroundColor={colors.outline}
        hitSlop={10}
        {...THUMB_COLORS}
      />
    </View>
  );
}

export function SwitchRow(props: SwitchProps & { description?: string }): ReactNode {
  const { description, ...switchProps } = props;
  return (
    <ListRow title={props.label} description={description} trailing={<Switch {...switchProps} />} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
