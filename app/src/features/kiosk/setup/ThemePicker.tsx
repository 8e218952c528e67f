import { KIOSK_THEME_NAMES, type KioskThemeName } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  KIOSK_THEMES,
  radii,
  spacing,
  Text,
  Touchable,
  useLayout,
  type KioskTheme,
} from '../../../ui';

const RING_WIDTH = 2;
const RING_GAP = 2;
const ACCENT_SIZE = 20;

interface ThemePickerProps {
  value: KioskThemeName;
  onChange(themeName: KioskThemeName): void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {KIOSK_THEME_NAMES.map((themeName) => (
        <ThemeOption
          key={themeName}
          theme={KIOSK_THEMES[themeName]}
          isSelected={themeName === value}
          onPress={() => onChange(themeName)}
        />
      ))}
    </View>
  );
}

interface ThemeOptionProps {
  theme: KioskTheme;
  isSelected: boolean;
  onPress(): void;
}

function ThemeOption({ theme, isSelected, onPress }: ThemeOptionProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const swatchColors = { backgroundColor: theme.background, borderColor: theme.track };
  return (
    <Touchable
      role="radio"
      label={theme.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isCompact && styles.compactOption]}
    >
      <View aria-hidden style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, swatchColors]}>
          <Text variant="headlineSmall" maxFontSizeMultiplier={1} style={{ color: theme.text }}>
            Aa
          </Text>
          <View style={[styles.accent, { backgroundColor: theme.accent }]}>
            {isSelected && <Icon name="check-bold" size={14} style={{ color: theme.onAccent }} />}
          </View>
        </View>
      </View>
      <Text
        variant={isSelected ? 'labelMedium' : 'bodySmall'}
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.name}
      >
        {theme.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxs,
    rowGap: spacing.xs,
    // Aligns the swatches, not their rings, with the gutter.
    marginHorizontal: -(RING_WIDTH + RING_GAP),
  },
  option: { flexGrow: 1, flexBasis: '15%', gap: 2 },
  compactOption: { flexBasis: '30%' },
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.control + RING_WIDTH + RING_GAP,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  accent: {
    width: ACCENT_SIZE,
    height: ACCENT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  name: { textAlign: 'center' },
}));
