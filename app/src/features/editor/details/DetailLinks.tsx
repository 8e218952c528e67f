import { LANGUAGES, listFormLanguages } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  formatCount,
  Icon,
  sizes,
  spacing,
  Text,
  Touchable,
  useLayout,
} from '../../../ui';
import { useEditorSelector, useEditorStore } from '../state/EditorStoreContext';

/** On a phone, one row opens the form's details and its languages, so that questions get the space. */
export function DetailLinks(): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  const { openOverlay } = useEditorStore();
  const languageSummary = useEditorSelector(({ definition }) => {
    const languageCount = listFormLanguages(definition).length;
    return languageCount === 1
      ? LANGUAGES[definition.language].englishName
      : formatCount(languageCount, 'language');
  });

  return (
    <View style={[styles.row, { paddingHorizontal: gutter }]}>
      <Touchable
        label="Title and description"
        style={[styles.link, styles.fill]}
        onPress={() => openOverlay({ kind: 'details' })}
      >
        <Text variant="labelLarge" numberOfLines={2} style={styles.fill}>
          Title and description
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        label={`Languages: ${languageSummary}`}
        style={styles.link}
        onPress={() => openOverlay({ kind: 'languages' })}
      >
        <Icon name="translate" size={18} color="primary" />
        <Text variant="labelMedium" color="primary">
          {languageSummary}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.xxs,
    backgroundColor: colors.background,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  fill: { flex: 1 },
  divider: {
    width: 1,
    marginVertical: spacing.sm,
    marginRight: spacing.xxs,
    backgroundColor: colors.outlineVariant,
  },
}));
