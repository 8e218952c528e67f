import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIOSK_THEMES, radii, spacing, Text, Tiles, useLayout, type TileRows } from '../../../ui';

const { accent, onAccent, text, tile0, tile1, tile2, tile3 } = KIOSK_THEMES.pine;

const PANE_TILES: TileRows = [
  [null, null, null, { shape: 'quarter', color: tile1 }],
  [
    null,
    null,
    { shape: 'quarter', color: tile2 },
    { shape: 'radio', color: tile3, background: tile0 },
  ],
  [
    null,
    { shape: 'quarter', color: tile1 },
    { shape: 'check', color: tile0, background: tile3 },
    { shape: 'lines', color: tile2, background: tile1 },
  ],
  [
    { shape: 'quarter', color: tile3 },
    { shape: 'signature', color: tile2, background: tile0 },
    { shape: 'bars', color: tile1, background: tile2 },
    { shape: 'star', color: tile3, background: tile0 },
  ],
];

const TEXT_VARIANTS = {
  pane: { title: 'displayMedium', message: 'bodyLarge' },
  banner: { title: 'headlineMedium', message: 'bodyMedium' },
  smallBanner: { title: 'headlineSmall', message: 'bodySmall' },
} as const;

export function PaywallHero(): ReactNode {
  const { isCompact, isExpanded, isSmallPhone, isShort } = useLayout();
  const bannerVariants = isSmallPhone || isShort ? TEXT_VARIANTS.smallBanner : TEXT_VARIANTS.banner;
  const variants = isExpanded ? TEXT_VARIANTS.pane : bannerVariants;
  return (
    <View style={[styles.hero, isExpanded ? styles.pane : styles.banner]}>
      <View style={isExpanded ? styles.paneTexts : styles.bannerTexts}>
        <View style={styles.brand}>
          <Text variant="titleLarge" style={styles.text}>
            Form Kiosk
          </Text>
          <View style={styles.badge}>
            <Text variant="labelSmall" style={styles.badgeText}>
              Pro
            </Text>
          </View>
        </View>
        <Text variant={variants.title} headingLevel={1} style={styles.text}>
          Put your form on the front desk.
        </Text>
        <Text variant={variants.message} style={styles.text}>
          Building and publishing forms is free.{isSmallPhone ? ' ' : '\n'}Pro lets people fill them
          in.
        </Text>
      </View>
      {isExpanded ? (
        <PaneTiles />
      ) : (
        <Tiles
          rows={isCompact ? PANE_TILES.map((row) => row.slice(-1)) : PANE_TILES}
          tileSize={isShort ? 36 : 44}
        />
      )}
    </View>
  );
}

/** Fills the space below the texts. A whole-point tile size leaves no seams between tiles. */
function PaneTiles(): ReactNode {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.tileArea} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <View style={styles.tiles}>
        <Tiles
          rows={PANE_TILES}
          tileSize={Math.ceil(Math.min(width, height) / PANE_TILES.length)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: accent },
  pane: { flex: 4.4 },
  paneTexts: { gap: spacing.lg, padding: spacing.xxxl, paddingBottom: spacing.xs },
  tileArea: { flex: 1 },
  tiles: { position: 'absolute', right: 0, bottom: 0 },
  banner: { flexDirection: 'row', alignItems: 'flex-end' },
  bannerTexts: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: spacing.sm },
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: tile3,
  },
  badgeText: { color: text },
  text: { color: onAccent },
});
