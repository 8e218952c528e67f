import type { ReactNode } from 'react';
import { Icon, type IconName } from '../display/Icon';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'tonal';
  color?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, variant = 'plain', isDisabled } = props;
  const styles = useStyles();
  const color = props.color ?? (variant === 'tonal' ? 'onPrimaryContainer' : 'onSurfaceVariant');
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plain, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={sizes.appBarIcon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.4 },
}));
