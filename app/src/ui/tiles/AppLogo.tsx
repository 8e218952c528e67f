import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KIOSK_THEMES } from '../theme/kioskThemes';
import { Tiles, type TileRows } from './Tiles';

const { tile0, tile1, tile2, tile3 } = KIOSK_THEMES.pine;

const LOGO_TILES: TileRows = [
  [
    { shape: 'quarter', color: tile1, background: tile2 },
    { shape: 'radio', color: tile3, background: tile0 },
  ],
  [
    { shape: 'check', color: tile2, background: tile0 },
    { shape: 'lines', color: tile0, background: tile3 },
  ],
];

export function AppLogo({ size }: { size: number }): ReactNode {
  return (
    <View style={{ borderRadius: size / 4, overflow: 'hidden' }}>
      <Tiles rows={LOGO_TILES} tileSize={size / 2} />
    </View>
  );
}
