import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createRendererStyles } from '../../../formRenderer/RendererContext';

const FRAME_ASPECT_RATIO = 4 / 3;
/** The frame takes at most this fraction of the viewport's height. */
const MAX_HEIGHT_FRACTION = 0.47;
const STAFF_MODE_FRAME_WIDTH = 360;

interface PhotoLayoutProps extends PropsWithChildren {
  /** Fills the frame. There is no frame without it. */
  picture: ReactNode;
}

/** A frame for the camera view or the photo. Its buttons are beside it in a landscape kiosk. */
export function PhotoLayout({ picture, children }: PhotoLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      {picture ? (
        <View style={styles.frameContainer}>
          <View style={styles.frame}>{picture}</View>
        </View>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createRendererStyles(
  ({ theme, metrics, viewport, layout, isLandscape, isStaffMode }) => {
    const isRow = isLandscape && !layout.isCompact && !isStaffMode;
    return {
      layout: { flexDirection: isRow ? 'row' : 'column', gap: metrics.gap * 1.5 },
      // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
      frameContainer: {
        width: '100%',
        maxWidth: isStaffMode
          ? STAFF_MODE_FRAME_WIDTH
          : viewport.height * MAX_HEIGHT_FRACTION * FRAME_ASPECT_RATIO,
      },
      frame: {
        width: '100%',
        aspectRatio: FRAME_ASPECT_RATIO,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: metrics.radius,
        backgroundColor: theme.track,
      },
      buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: metrics.gap,
        ...(isRow && { flex: 1, alignSelf: 'center' }),
      },
    };
  },
);
