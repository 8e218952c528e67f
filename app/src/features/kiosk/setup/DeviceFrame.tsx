import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Viewport } from '../../../formRenderer';
import { createThemedStyles, radii, useLayout } from '../../../ui';

const BEZEL_COLOR = '#12211D';
/** The frame takes at most this fraction of the window's height. */
const MAX_SCALE = 0.4;

const PICTURE_PROPS = { 'aria-hidden': true, inert: true };

/** Lays `children` out at the size of `viewport`, and shows them as a picture inside a bezel. */
export function DeviceFrame({
  viewport,
  children,
}: PropsWithChildren<{ viewport: Viewport }>): ReactNode {
  const { width, height } = viewport;
  const styles = useStyles();
  const { isCompact, isShort } = useLayout();
  const [availableWidth, setAvailableWidth] = useState(width);
  const bezelWidth = isCompact || isShort ? 6 : 12;
  const scale = Math.min(MAX_SCALE, Math.max(0, availableWidth - 2 * bezelWidth) / width);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <View
        style={[styles.bezel, { padding: bezelWidth, borderRadius: radii.control + bezelWidth }]}
      >
        <View style={[styles.screen, { width: width * scale, height: height * scale }]}>
          <View {...PICTURE_PROPS} style={[styles.page, { width, height, transform: [{ scale }] }]}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, dark }) => ({
  container: { alignItems: 'center', pointerEvents: 'none' },
  bezel: { backgroundColor: dark ? colors.outlineVariant : BEZEL_COLOR, boxShadow: shadows.menu },
  screen: { overflow: 'hidden', borderRadius: radii.control },
  page: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
}));
