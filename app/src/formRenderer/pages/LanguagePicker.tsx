import { LANGUAGES, type LanguageCode } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { radii, spacing } from '../../ui';
import { DirectionView } from '../controls/DirectionView';
import { KioskIcon } from '../controls/KioskIcon';
import { KioskText } from '../controls/KioskText';
import { KioskTouchable } from '../controls/KioskTouchable';
import { useFieldBoxStyles } from '../controls/useFieldBoxStyles';
import { createRendererStyles, useRenderer } from '../RendererContext';

const CHECK_SIZE = 20;
const COMPACT_COLUMN_COUNT = 3;

interface LanguagePickerProps {
  languages: LanguageCode[];
  onSelect(language: LanguageCode): void;
}

/** The order of the chips is the same in every language, so that a selection does not mirror it. */
export function LanguagePicker({ languages, onSelect }: LanguagePickerProps): ReactNode {
  const { language: selectedLanguage, layout, translate } = useRenderer();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  // Two columns avoid a last row with a single chip.
  const hasTwoColumns = layout.isCompact && languages.length === COMPACT_COLUMN_COUNT + 1;
  return (
    <DirectionView
      direction="ltr"
      role="radiogroup"
      aria-label={translate('language')}
      style={styles.picker}
    >
      {languages.map((language) => {
        const isSelected = language === selectedLanguage;
        return (
          <KioskTouchable
            key={language}
            role="radio"
            label={LANGUAGES[language].nativeName}
            aria-checked={isSelected}
            accessibilityLanguage={language}
            hasHaptic
            onPress={() => onSelect(language)}
            style={[
              styles.chip,
              hasTwoColumns && styles.halfWidthChip,
              isSelected && [styles.selectedChip, boxStyles.focused],
            ]}
          >
            {isSelected && <KioskIcon name="check" color="accent" size={CHECK_SIZE} />}
            <KioskText variant="caption">{LANGUAGES[language].nativeName}</KioskText>
          </KioskTouchable>
        );
      })}
    </DirectionView>
  );
}

const useStyles = createRendererStyles(({ theme, metrics, layout, direction, isTablet }) => {
  const padding = isTablet ? spacing.xl : spacing.lg;
  return {
    picker: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: direction === 'rtl' ? 'flex-end' : 'flex-start',
      gap: isTablet ? spacing.sm : spacing.xs,
    },
    chip: {
      minHeight: metrics.touchTarget,
      maxWidth: '50%',
      flexGrow: layout.isCompact ? 1 : 0,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      paddingHorizontal: padding,
      borderWidth: metrics.borderWidth,
      borderColor: theme.border,
      borderRadius: radii.pill,
    },
    halfWidthChip: { flexBasis: '40%' },
    // The check takes its width from the padding, so that a selection moves no other chip.
    selectedChip: {
      paddingHorizontal: padding - (CHECK_SIZE + spacing.xxs) / 2,
      backgroundColor: theme.surface,
    },
  };
});
