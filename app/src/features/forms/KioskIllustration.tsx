import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { KIOSK_THEMES, TileGroup, useAppTheme, useLayout, type TileRows } from '../../ui';

const WIDTH = 560;
const HEIGHT = 280;
const SMALL_PHONE_WIDTH = 220;
const { tile0, tile1, tile2, tile3, surface } = KIOSK_THEMES.pine;

const LEFT_TILES: TileRows = [
  [{ shape: 'quarter', color: tile1 }],
  [
    { shape: 'check', color: tile0, background: tile3 },
    { shape: 'radio', color: tile0, background: tile2 },
  ],
];
const RIGHT_TILES: TileRows = [
  [null, { shape: 'star', color: tile0, background: tile3 }],
  [
    { shape: 'quarter', color: tile2 },
    { shape: 'signature', color: tile2, background: tile1 },
  ],
];

/** A tablet on a stand between two groups of tiles. */
export function KioskIllustration(): ReactNode {
  const windowSize = useWindowDimensions();
  const { gutter, isSmallPhone } = useLayout();
  const frameColor = useAppTheme().dark ? tile1 : tile0;
  const maxWidth = isSmallPhone ? SMALL_PHONE_WIDTH : WIDTH;
  const width = Math.min(maxWidth, windowSize.width - 2 * gutter, windowSize.height * 0.7);
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect x={266} y={200} width={28} height={66} fill={tile1} />
        <Path d="M216 277a14 14 0 0 1 14-14h100a14 14 0 0 1 14 14Z" fill={frameColor} />
        <Rect
          x={141}
          y={7}
          width={278}
          height={194}
          rx={18}
          fill={surface}
          stroke={frameColor}
          strokeWidth={10}
        />
        <Rect x={170} y={40} width={152} height={12} rx={6} fill={tile0} />
        <Rect x={332} y={32} width={3} height={28} rx={1.5} fill={tile1} />
        <Rect x={170} y={74} width={220} height={32} rx={10} fill={tile2} />
        <Circle cx={188} cy={90} r={7} fill={tile0} />
        <Rect x={205} y={87} width={88} height={6} rx={3} fill={tile0} />
        <Rect
          x={171}
          y={115}
          width={218}
          height={30}
          rx={10}
          fill="none"
          stroke={tile1}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
        <Rect x={326} y={158} width={64} height={24} rx={12} fill={tile3} />
        <Path
          d="M349 170h17m-6-6l6 6l-6 6"
          fill="none"
          stroke={tile0}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G transform="translate(32 165) scale(0.56)">
          <TileGroup rows={LEFT_TILES} />
        </G>
        <G transform="translate(416 165) scale(0.56)">
          <TileGroup rows={RIGHT_TILES} />
        </G>
        <Rect y={276} width={WIDTH} height={2} rx={1} fill={frameColor} />
      </Svg>
    </View>
  );
}
