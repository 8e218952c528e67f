import type { ReactNode } from 'react';
import { useLayout } from '../layout/useLayout';
import { KIOSK_THEMES, NEUTRAL_TILE_COLORS } from '../theme/kioskThemes';
import { Tiles, type TileRows, type TileShape } from './Tiles';

export type StateKind = 'empty' | 'error' | 'locked' | 'success';

const ACCENT_SHAPES: Record<StateKind, TileShape> = {
  empty: 'check',
  error: 'lines',
  locked: 'bars',
  success: 'check',
};

export function StateIllustration({ kind }: { kind: StateKind }): ReactNode {
  const { isSmallPhone } = useLayout();
  const pine = KIOSK_THEMES.pine;
  const isColored = kind === 'locked' || kind === 'success';
  const { tile0, tile1, tile2, tile3 } = isColored ? pine : NEUTRAL_TILE_COLORS;
  const quarter = { shape: 'quarter', color: tile2 } as const;
  const rows: TileRows = [
    [null, quarter, { shape: ACCENT_SHAPES[kind], color: pine.tile0, background: pine.tile3 }],
    isColored
      ? [
          quarter,
          { shape: 'radio', color: tile2, background: tile0 },
          { shape: 'star', color: tile3, background: tile1 },
        ]
      : [
          quarter,
          { shape: 'radio', color: tile3, background: tile1 },
          { shape: 'signature', color: tile3, background: tile0 },
        ],
  ];
  return <Tiles rows={rows} tileSize={isSmallPhone ? 44 : 64} />;
}
