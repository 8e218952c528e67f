import type { ReactNode } from 'react';
import { Tiles, type Breakpoint } from '../../ui';
import { useRenderer } from '../RendererContext';
import { buildTileRow } from './tilePatterns';

const TILE_COUNTS: Record<Breakpoint, number> = { compact: 4, medium: 6, expanded: 8 };
const SHORT_VIEWPORT_TILE_COUNT = 14;

export function BottomTiles(): ReactNode {
  const { theme, layout, viewport } = useRenderer();
  const tileCount = layout.isShort ? SHORT_VIEWPORT_TILE_COUNT : TILE_COUNTS[layout.breakpoint];
  return (
    <Tiles
      rows={[buildTileRow(theme, tileCount)]}
      tileSize={Math.ceil(viewport.width / tileCount)}
    />
  );
}
