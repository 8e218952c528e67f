import type { KioskThemeName } from '@form-kiosk/domain';

/** From darkest to lightest, then the contrasting colour. */
export interface TileColors {
  tile0: string;
  tile1: string;
  tile2: string;
  tile3: string;
}

export interface KioskTheme extends TileColors {
  name: string;
  isDark: boolean;
  background: string;
  surface: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  border: string;
  track: string;
  error: string;
  /** The background of the form's card in the Forms list. */
  cover: string;
}

/** A form's theme ignores the system's dark mode. */
export const KIOSK_THEMES: Record<KioskThemeName, KioskTheme> = {
  pine: {
    name: 'Pine',
    isDark: false,
    background: '#EFF7F3',
    surface: '#FFFFFF',
    text: '#0A2A22',
    textMuted: '#456259',
    accent: '#0B5D4B',
    onAccent: '#FFFFFF',
    border: '#6F8F84',
    track: '#CBE2D8',
    error: '#B42323',
    cover: '#DDF1E8',
    tile0: '#0A3D32',
    tile1: '#17866A',
    tile2: '#B2E3CE',
    tile3: '#FFD05A',
  },
  harbor: {
    name: 'Harbor',
    isDark: false,
    background: '#EEF4FE',
    surface: '#FFFFFF',
    text: '#0C1F45',
    textMuted: '#475A80',
    accent: '#124FC4',
    onAccent: '#FFFFFF',
    border: '#7488B0',
    track: '#CCDBF5',
    error: '#B42323',
    cover: '#DFEAFD',
    tile0: '#0E2C6B',
    tile1: '#2468E0',
    tile2: '#BBD5FC',
    tile3: '#FFB3A1',
  },
  marigold: {
    name: 'Marigold',
    isDark: false,
    background: '#FFD862',
    surface: '#FFF3CC',
    text: '#241B02',
    textMuted: '#58440A',
    accent: '#241B02',
    onAccent: '#FFE493',
    border: '#826611',
    track: '#E3B838',
    error: '#921212',
    cover: '#FFD862',
    tile0: '#241B02',
    tile1: '#F2A90F',
    tile2: '#FFEDB3',
    tile3: '#A9DFE8',
  },
  rose: {
    name: 'Rose',
    isDark: false,
    background: '#FEF0F3',
    surface: '#FFFFFF',
    text: '#3D0A1D',
    textMuted: '#77475A',
    accent: '#B0154B',
    onAccent: '#FFFFFF',
    border: '#A9788A',
    track: '#F4D0DA',
    error: '#A3200D',
    cover: '#FEF0F3',
    tile0: '#5E0C2B',
    tile1: '#D93468',
    tile2: '#FBC4D3',
    tile3: '#FFD9A0',
  },
  midnight: {
    name: 'Midnight',
    isDark: true,
    background: '#0B1628',
    surface: '#182841',
    text: '#F2F6FC',
    textMuted: '#A8B9D3',
    accent: '#8FDCFF',
    onAccent: '#06182B',
    border: '#61789D',
    track: '#273A58',
    error: '#FFA39B',
    cover: '#0B1628',
    tile0: '#15294A',
    tile1: '#2F63AD',
    tile2: '#8FDCFF',
    tile3: '#FFE08A',
  },
  contrast: {
    name: 'Contrast',
    isDark: true,
    background: '#000000',
    surface: '#141414',
    text: '#FFFFFF',
    textMuted: '#E0E0E0',
    accent: '#FFE600',
    onAccent: '#000000',
    border: '#FFFFFF',
    track: '#6B6B6B',
    error: '#FFB0A8',
    cover: '#000000',
    tile0: '#1F1F1F',
    tile1: '#595959',
    tile2: '#FFFFFF',
    tile3: '#FFE600',
  },
};

/** For archived covers and state illustrations. */
export const NEUTRAL_TILE_COLORS: TileColors = {
  tile0: '#808E89',
  tile1: '#A9B5B0',
  tile2: '#D3DBD8',
  tile3: '#FFFFFF',
};
