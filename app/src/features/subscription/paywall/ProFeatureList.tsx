import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  KIOSK_THEMES,
  radii,
  spacing,
  Text,
  Tiles,
  useLayout,
  type Tile,
} from '../../../ui';

const { tile0, tile1, tile2, tile3 } = KIOSK_THEMES.pine;

const PRO_FEATURES: { title: string; description: string; tile: Tile }[] = [
  {
    title: 'Kiosk mode',
    description: 'Full screen, with an exit PIN and auto-reset.',
    tile: { shape: 'toggle', color: tile2, background: tile0 },
  },
  {
    title: 'Response collection',
    description: 'Saved on this device, online or offline.',
    tile: { shape: 'check', color: tile0, background: tile3 },
  },
  {
    title: 'Analytics',
    description: 'Completion, ratings and choices at a glance.',
    tile: { shape: 'bars', color: tile1, background: tile2 },
  },
  {
    title: 'CSV and Excel export',
    description: 'Ready for any spreadsheet.',
    tile: { shape: 'lines', color: tile2, background: tile1 },
  },
];

export function ProFeatureList(): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View style={styles.list}>
      <Text
        variant={isCompact ? 'titleMedium' : 'titleLarge'}
        headingLevel={2}
        style={styles.heading}
      >
        What you get with Pro
      </Text>
      {PRO_FEATURES.map(({ title, description, tile }) => (
        <View key={title} accessible style={styles.row}>
          <View style={styles.tile}>
            <Tiles rows={[[tile]]} tileSize={isCompact ? 40 : 56} />
          </View>
          <View style={styles.texts}>
            <Text variant={isCompact ? 'titleSmall' : 'titleLarge'}>{title}</Text>
            <Text variant={isCompact ? 'bodySmall' : 'bodyLarge'} color="onSurfaceVariant">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The rows take up free height, and give it back when a notice appears.
  list: { flexGrow: 1, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  heading: { marginBottom: spacing.sm },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  tile: { overflow: 'hidden', borderRadius: radii.control },
  texts: { flex: 1 },
}));
