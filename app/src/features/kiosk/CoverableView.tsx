import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface CoverableViewProps extends PropsWithChildren {
  cover: ReactElement | undefined;
}

/**
 * Shows `cover` instead of `children`. They stay mounted, to keep their scroll position, but can
 * be neither seen, touched nor reached by a screen reader.
 */
export function CoverableView({ cover, children }: CoverableViewProps): ReactNode {
  const isCovered = cover !== undefined;
  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
