import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ProBadge } from '../display/Badge';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useLayout } from '../layout/useLayout';
import type { ColorRole } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useAppTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outlined: 'onSurface',
  text: 'primary',
  destructive: 'onError',
  destructiveText: 'error',
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Use `filled` once per screen. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Distinguishes buttons that share a `label`. It must contain `label`. */
  accessibilityLabel?: string;
  /** Enlarges the button, except on a short screen. */
  isProminent?: boolean;
  /** Shares the free width of a row with its siblings. */
  shouldGrow?: boolean;
  isDisabled?: boolean;
  /** Keeps the width, shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shows the Pro badge. The button stays enabled. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'outlined', icon, isDisabled = false, isBusy = false } = props;
  const styles = useStyles();
  const { isShort } = useLayout();
  const hasContainer = variant !== 'text' && variant !== 'destructiveText';
  const contentColor = isDisabled ? 'onSurfaceDisabled' : CONTENT_COLORS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      accessibilityHint={props.isLocked ? 'Needs Pro' : undefined}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={props.onPress}
      style={[
        styles.button,
        styles[variant],
        props.isProminent && !isShort && styles.prominent,
        props.shouldGrow && styles.growing,
        isDisabled && (hasContainer ? styles.disabled : styles.disabledText),
        props.style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon !== undefined && <Icon name={icon} color={contentColor} />}
        <Text variant="labelLarge" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {props.isLocked && <ProBadge />}
      </View>
      {isBusy && <Spinner color={contentColor} />}
    </Touchable>
  );
}

function Spinner({ color }: { color: ColorRole }): ReactNode {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  prominent: { minHeight: sizes.prominentButton, paddingHorizontal: spacing.xl },
  growing: { flexGrow: 1, paddingHorizontal: spacing.sm },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  text: { paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.error },
  destructiveText: { paddingHorizontal: spacing.sm },
  disabled: { borderColor: colors.surfaceDisabled, backgroundColor: colors.surfaceDisabled },
  disabledText: { opacity: 0.6 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
}));
