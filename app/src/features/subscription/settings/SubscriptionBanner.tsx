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
  type TileRows,
} from '../../../ui';

const { tile0, tile1, tile2, tile3 } = KIOSK_THEMES.pine;

const BANNER_TILES: TileRows = [
  [
    { shape: 'quarter', color: tile1 },
    { shape: 'radio', color: tile0, background: tile2 },
  ],
  [
    { shape: 'check', color: tile0, background: tile3 },
    { shape: 'lines', color: tile2, background: tile1 },
  ],
];

export function SubscriptionBanner({ statusText }: { statusText: string }): ReactNode {
  const styles = useStyles();
  const { isSmallPhone } = useLayout();
  const tileRows = isSmallPhone ? BANNER_TILES.map((row) => row.slice(0, 1)) : BANNER_TILES;
  return (
    <View style={styles.banner}>
      <View style={styles.texts}>
        <Text variant="headlineSmall" color="onPrimaryContainer" headingLevel={2}>
          Form Kiosk Pro
        </Text>
        <Text variant="bodySmall" color="onPrimaryContainer">
          {statusText}
        </Text>
      </View>
      <Tiles rows={tileRows} tileSize={44} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  texts: {
    flex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
