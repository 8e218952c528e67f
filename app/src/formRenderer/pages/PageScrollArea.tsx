import { useContext, useId, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, ScrollArea, spacing } from '../../ui';
import { KioskIcon } from '../controls/KioskIcon';
import { FormHostContext } from '../FormHostContext';
import { useRenderer } from '../RendererContext';

const FADE_HEIGHT = spacing.md;
const MIN_HINTED_OVERFLOW = 2 * FADE_HEIGHT;
const SCROLL_EVENT_INTERVAL_MILLISECONDS = 16;

/** The scrolling part of a page. Content that overflows fades out, and a chevron points to it. */
export function PageScrollArea(props: ComponentProps<typeof ScrollArea>): ReactNode {
  const { style, contentContainerStyle, ...scrollProps } = props;
  const { theme, layout } = useRenderer();
  const { onActivity } = useContext(FormHostContext);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const hasOverflow = contentHeight - viewportHeight > MIN_HINTED_OVERFLOW;
  return (
    <View
      style={[styles.container, style]}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <ScrollArea
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MILLISECONDS}
        onScroll={({ nativeEvent: { contentSize, contentOffset } }) => {
          onActivity();
          setIsAtEnd(contentSize.height - viewportHeight - contentOffset.y <= MIN_HINTED_OVERFLOW);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: layout.gutter },
          contentContainerStyle,
        ]}
        {...scrollProps}
      />
      <EdgeFade style={styles.topFade} />
      <EdgeFade style={styles.bottomFade} />
      {hasOverflow && !isAtEnd && (
        <View style={[styles.overflowHint, { backgroundColor: theme.track }]}>
          <KioskIcon name="chevron-down" />
        </View>
      )}
    </View>
  );
}

function EdgeFade({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { theme } = useRenderer();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={theme.background} stopOpacity={0} />
            <Stop offset="1" stopColor={theme.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  // At either end of the scroll range, a fade covers only this padding.
  content: { paddingVertical: FADE_HEIGHT },
  fade: { position: 'absolute', right: 0, left: 0, pointerEvents: 'none' },
  topFade: { top: 0, transform: [{ scaleY: -1 }] },
  bottomFade: { bottom: 0 },
  overflowHint: {
    position: 'absolute',
    bottom: spacing.xxs,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
