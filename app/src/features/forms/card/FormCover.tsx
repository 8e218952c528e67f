import type { FormStatus } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormSummary } from '../../../database/formSummaries';
import {
  formatFormStatus,
  Icon,
  KIOSK_THEMES,
  radii,
  spacing,
  Text,
  Tiles,
  Touchable,
  useAppTheme,
  useLayout,
  type IconName,
} from '../../../ui';
import { ARCHIVED_COVER_TILES, COVER_TILES } from './coverTiles';

const STATUS_ICONS: Record<FormStatus, IconName> = {
  draft: 'circle-edit-outline',
  published: 'check-circle',
  archived: 'archive-outline',
};

/** The top of a form's card, in the colours of its kiosk theme. */
export function FormCover({ form, onPress }: { form: FormSummary; onPress(): void }): ReactNode {
  const { colors } = useAppTheme();
  const { isCompact } = useLayout();
  const isArchived = form.status === 'archived';
  const archivedColors = {
    cover: colors.surfaceVariant,
    text: colors.secondary,
    textMuted: colors.onSurfaceVariant,
  };
  const { cover, text, textMuted } = isArchived ? archivedColors : KIOSK_THEMES[form.themeName];
  const statusLabel = formatFormStatus(form.status, form.versionName);

  return (
    <Touchable
      label={`${form.title}, ${statusLabel}`}
      onPress={onPress}
      style={[styles.cover, { backgroundColor: cover }]}
    >
      <View style={[styles.texts, isCompact && styles.compactTexts]}>
        <View style={styles.status}>
          <Icon name={STATUS_ICONS[form.status]} size={15} style={{ color: textMuted }} />
          <Text
            variant="labelMedium"
            numberOfLines={1}
            style={[styles.statusLabel, { color: textMuted }]}
          >
            {statusLabel}
          </Text>
        </View>
        <Text variant="headlineSmall" numberOfLines={2} style={{ color: text }}>
          {form.title}
        </Text>
      </View>
      <Tiles
        rows={isArchived ? ARCHIVED_COVER_TILES : COVER_TILES[form.themeName]}
        tileSize={isCompact ? 46 : 56}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  texts: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-around',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  compactTexts: { paddingVertical: 6, paddingLeft: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLabel: { flexShrink: 1 },
});
