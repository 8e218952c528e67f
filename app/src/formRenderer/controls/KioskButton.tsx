import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, type IconName } from '../../ui';
import { createRendererStyles, useRenderer } from '../RendererContext';
import { KioskIcon } from './KioskIcon';
import { KioskText, type KioskColor } from './KioskText';
import { KioskTouchable } from './KioskTouchable';

const PROMINENT_SCALE = 1.2;

const CONTENT_COLORS = {
  filled: 'onAccent',
  outlined: 'text',
  tonal: 'accent',
  text: 'accent',
} satisfies Record<string, KioskColor>;

interface KioskButtonProps {
  label: string;
  onPress(): void;
  /** `tonal` and `text` are smaller, for actions on one input. */
  variant?: keyof typeof CONTENT_COLORS;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Shows only the icon. `label` remains the accessible name. */
  isLabelHidden?: boolean;
  isProminent?: boolean;
  /** Keeps the width, shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without a change of appearance. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function KioskButton(props: KioskButtonProps): ReactNode {
  const { label, variant = 'filled', leadingIcon, trailingIcon, isBusy = false } = props;
  const { theme } = useRenderer();
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const isSmall = variant === 'tonal' || variant === 'text';
  return (
    <KioskTouchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[variant],
        props.isProminent && styles.prominent,
        props.isLabelHidden && styles.iconOnly,
        props.style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {leadingIcon !== undefined && <KioskIcon name={leadingIcon} color={color} />}
        {!props.isLabelHidden && (
          <KioskText
            variant={isSmall ? 'caption' : 'button'}
            color={color}
            scale={props.isProminent ? PROMINENT_SCALE : 1}
            isCentered
            style={styles.label}
          >
            {label}
          </KioskText>
        )}
        {trailingIcon !== undefined && <KioskIcon name={trailingIcon} color={color} />}
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={theme[color]} style={StyleSheet.absoluteFill} />
      )}
    </KioskTouchable>
  );
}

const useStyles = createRendererStyles(({ theme, metrics, isTablet, isStaffMode }) => ({
  button: {
    minWidth: metrics.buttonHeight,
    maxWidth: '100%',
    minHeight: metrics.buttonHeight,
    justifyContent: 'center',
    paddingHorizontal: metrics.padding + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: isStaffMode ? radii.control : radii.pill,
  },
  small: { minHeight: metrics.touchTarget, paddingHorizontal: spacing.md },
  prominent: {
    minHeight: metrics.buttonHeight * PROMINENT_SCALE,
    paddingHorizontal: spacing.section,
  },
  iconOnly: { paddingHorizontal: 0 },
  filled: { backgroundColor: theme.accent },
  outlined: { borderWidth: metrics.borderWidth, borderColor: theme.border },
  tonal: { backgroundColor: theme.background },
  text: { paddingHorizontal: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isTablet ? spacing.sm : spacing.xs,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
