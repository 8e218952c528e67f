import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const TILE_BOX_SIZE = 100;

export type TileShape =
  'radio' | 'check' | 'toggle' | 'star' | 'lines' | 'signature' | 'quarter' | 'bars';

/** A shape with a `strokeWidth` is stroked. The others are filled. */
const TILE_SHAPES: Record<TileShape, { path: string; strokeWidth?: number }> = {
  radio: {
    path: 'M18 50a32 32 0 1 0 64 0a32 32 0 1 0-64 0M27 50a23 23 0 1 0 46 0a23 23 0 1 0-46 0M36 50a14 14 0 1 0 28 0a14 14 0 1 0-28 0',
  },
  check: { path: 'M27 52L43 68L74 34', strokeWidth: 11 },
  toggle: {
    path: 'M34 30h32a20 20 0 0 1 0 40H34a20 20 0 0 1 0-40M53 50a13 13 0 1 0 26 0a13 13 0 1 0-26 0',
  },
  star: {
    path: 'M50 18L60.5 38.5L83.5 42L67 58.5L70.5 81.5L50 71L29.5 81.5L33 58.5L16.5 42L39.5 38.5Z',
  },
  lines: { path: 'M25 32H75M25 50H75M25 68H52', strokeWidth: 9 },
  signature: {
    path: 'M17 66C36 60 52 30 42 27C31 24 28 73 40 72C49 71 52 50 58 52C63 54 58 68 66 67C72 66 76 59 83 58',
    strokeWidth: 6,
  },
  quarter: { path: 'M0 100A100 100 0 0 1 100 0V100Z' },
  bars: { path: 'M16 100V66H36V100ZM40 100V46H60V100ZM64 100V24H84V100Z' },
};

export interface Tile {
  shape: TileShape;
  color: string;
  /** Transparent if absent. */
  background?: string;
}

/** `null` is an empty cell. */
export type TileRows = (Tile | null)[][];

/** Draws a grid of tiles as one decorative SVG. */
export function Tiles({ rows, tileSize }: { rows: TileRows; tileSize: number }): ReactNode {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const snappedSize = PixelRatio.roundToNearestPixel(tileSize);
  return (
    <View aria-hidden>
      <Svg
        width={columnCount * snappedSize}
        height={rows.length * snappedSize}
        viewBox={`0 0 ${columnCount * TILE_BOX_SIZE} ${rows.length * TILE_BOX_SIZE}`}
      >
        <TileGroup rows={rows} />
      </Svg>
    </View>
  );
}

/** The tiles as elements of an enclosing `Svg`, 100 units each. */
export function TileGroup({ rows }: { rows: TileRows }): ReactNode {
  return rows.flatMap((row, rowIndex) =>
    row.map((tile, columnIndex) => (
      <G
        key={`${rowIndex}-${columnIndex}`}
        transform={`translate(${columnIndex * TILE_BOX_SIZE} ${rowIndex * TILE_BOX_SIZE})`}
      >
        {tile !== null && <TileCell {...tile} />}
      </G>
    )),
  );
}

function TileCell({ shape, color, background = 'none' }: Tile): ReactNode {
  const { path, strokeWidth } = TILE_SHAPES[shape];
  const paint =
    strokeWidth === undefined ? { fill: color } : { fill: 'none', stroke: color, strokeWidth };
  return (
    <>
      <Rect width={TILE_BOX_SIZE} height={TILE_BOX_SIZE} fill={background} />
      <Path d={path} fillRule="evenodd" strokeLinecap="round" strokeLinejoin="round" {...paint} />
    </>
  );
}
