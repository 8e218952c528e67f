import type { KioskThemeName } from '@form-kiosk/domain';
import {
  KIOSK_THEMES,
  NEUTRAL_TILE_COLORS,
  type TileColors,
  type TileRows,
  type TileShape,
} from '../../../ui';

function buildCoverTiles(
  { tile0, tile1, tile2, tile3 }: TileColors,
  shapes: [TileShape, TileShape, TileShape],
): TileRows {
  return [
    [
      { shape: 'quarter', color: tile1 },
      { shape: shapes[0], color: tile2, background: tile0 },
    ],
    [
      { shape: shapes[1], color: tile0, background: tile3 },
      { shape: shapes[2], color: tile2, background: tile1 },
    ],
  ];
}

export const COVER_TILES: Record<KioskThemeName, TileRows> = {
  pine: buildCoverTiles(KIOSK_THEMES.pine, ['radio', 'check', 'lines']),
  harbor: buildCoverTiles(KIOSK_THEMES.harbor, ['signature', 'lines', 'check']),
  marigold: buildCoverTiles(KIOSK_THEMES.marigold, ['star', 'radio', 'bars']),
  rose: buildCoverTiles(KIOSK_THEMES.rose, ['lines', 'radio', 'toggle']),
  midnight: buildCoverTiles(KIOSK_THEMES.midnight, ['radio', 'star', 'bars']),
  contrast: buildCoverTiles(KIOSK_THEMES.contrast, ['toggle', 'signature', 'check']),
};

export const ARCHIVED_COVER_TILES = buildCoverTiles(
  { ...NEUTRAL_TILE_COLORS, tile2: NEUTRAL_TILE_COLORS.tile3, tile3: NEUTRAL_TILE_COLORS.tile2 },
  ['check', 'lines', 'toggle'],
);
