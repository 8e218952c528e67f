import { MAX_FONT_SCALE } from '../../ui';
import { useRenderer } from '../RendererContext';

/** Kiosk text is already large, so it follows the system's text size only a little. */
const MAX_KIOSK_FONT_SCALE = 1.2;

export function useMaxFontScale(): number {
  return useRenderer().isStaffMode ? MAX_FONT_SCALE : MAX_KIOSK_FONT_SCALE;
}
