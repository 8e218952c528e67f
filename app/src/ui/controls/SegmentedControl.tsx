import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../display/Text';
import { useLayout } from '../layout/useLayout';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;
const MAX_LABEL_FONT_SCALE = 1.3;

interface SegmentedControlProps<TValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange(value: TValue): void;
  /** `tab` switches views, and `radio` sets a value. */
  role?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<TValue>(props: SegmentedControlProps<TValue>): ReactNode {
  const { label, options, value, onChange, role = 'radio', style } = props;
  const styles = useStyles();
  const { isCompact, isShort, isSmallPhone } = useLayout();
  const isTabList = role === 'tab';
  // On a short screen, a tab list shares the app bar with the title and the actions.
  const isDense = isCompact || (isShort && isTabList);
  return (
    // Directly inside a row, Yoga would stretch the track to that row's whole width.
    <View style={style}>
      <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role={role}
              label={option.label}
              aria-selected={isTabList ? isSelected : undefined}
              aria-checked={isTabList ? undefined : isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                <Text
                  variant="labelLarge"
                  color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={[
                    styles.label,
                    isSmallPhone && styles.smallLabel,
                    !isDense && styles.wideLabel,
                  ]}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, dark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: dark ? colors.surface : colors.surfaceVariant,
    boxShadow: dark ? shadows.card : undefined,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.control - THUMB_INSET },
  selectedThumb: {
    backgroundColor: dark ? colors.outlineVariant : colors.surface,
    boxShadow: dark ? undefined : shadows.card,
  },
  label: { fontSize: 14, textAlign: 'center' },
  smallLabel: { fontSize: 13 },
  wideLabel: { paddingHorizontal: spacing.sm },
}));
