import type { Tile, TileColors } from '../../ui';

/** Two columns of four, for the side of the welcome page. */
export function buildTileColumns({ tile0, tile1, tile2, tile3 }: TileColors): Tile[][] {
  return [
    [
      { shape: 'quarter', color: tile2 },
      { shape: 'radio', color: tile2, background: tile0 },
    ],
    [
      { shape: 'check', color: tile0, background: tile3 },
      { shape: 'lines', color: tile2, background: tile1 },
    ],
    [
      { shape: 'toggle', color: tile0, background: tile2 },
      { shape: 'quarter', color: tile3, background: tile0 },
    ],
    [
      { shape: 'signature', color: tile2, background: tile0 },
      { shape: 'star', color: tile1, background: tile2 },
    ],
  ];
}

/** One row for the bottom of a page. `tileCount` is at most 16. */
export function buildTileRow(
  { tile0, tile1, tile2, tile3 }: TileColors,
  tileCount: number,
): Tile[] {
  const tiles: Tile[] = [
    { shape: 'radio', color: tile2, background: tile0 },
    { shape: 'quarter', color: tile3 },
    { shape: 'lines', color: tile0, background: tile2 },
    { shape: 'star', color: tile3, background: tile1 },
    { shape: 'signature', color: tile2, background: tile0 },
    { shape: 'quarter', color: tile2 },
    { shape: 'toggle', color: tile0, background: tile3 },
    { shape: 'bars', color: tile2, background: tile1 },
  ];
  return [...tiles, ...tiles].slice(0, tileCount);
}
