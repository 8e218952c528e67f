import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useOverlayTransition } from './useOverlayTransition';

export interface DismissibleProps {
  isVisible: boolean;
  /** Called for a tap on the backdrop, Android Back and the screen reader's escape gesture. */
  onDismiss(): void;
}

interface OverlayProps extends DismissibleProps, PropsWithChildren {
  /** The accessible name. */
  label: string;
  hasBackdrop?: boolean;
  /** The translation from which the panel enters. */
  enterOffset?: { x?: number; y?: number };
  /** Positions the panel in the area above the keyboard. */
  containerStyle?: StyleProp<ViewStyle>;
  panelStyle: StyleProp<ViewStyle>;
}

/**
 * The base of sheets, dialogs and menus. An overlay that opens above another one must be rendered
 * inside it, because iOS presents one modal per view controller.
 */
export function Overlay({ children, ...props }: OverlayProps): ReactNode {
  const { isVisible, label, onDismiss } = props;
  const { isMounted, progress } = useOverlayTransition(isVisible);

  // The caller may discard the overlay's data on dismissal, so the exit shows the last content.
  const lastVisibleChildren = useRef(children);
  useEffect(() => {
    if (isVisible) {
      lastVisibleChildren.current = children;
    }
  });

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <OverlayContent {...props} progress={progress}>
        {isVisible ? children : lastVisibleChildren.current}
      </OverlayContent>
    </Modal>
  );
}

function OverlayContent(props: OverlayProps & { progress: SharedValue<number> }): ReactNode {
  const { isVisible, onDismiss, hasBackdrop = true, enterOffset = {}, progress } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { x = 0, y = 0 } = useReducedMotion() ? {} : enterOffset;
  const backdropAnimation = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelAnimation = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: x * (1 - progress.get()) }, { translateY: y * (1 - progress.get()) }],
  }));

  return (
    <GestureHandlerRootView style={styles.fill}>
      {hasBackdrop && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropAnimation]} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View aria-hidden={!isVisible} style={[styles.fill, props.containerStyle]}>
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[styles.panel, props.panelStyle, panelAnimation]}
          >
            {props.children}
          </Animated.View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={isVisible ? onDismiss : undefined}
            // During the exit it covers the panel, so that a second tap cannot repeat an action.
            style={[StyleSheet.absoluteFill, !isVisible && styles.touchBlocker]}
          />
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: { zIndex: 1, flexShrink: 1, backgroundColor: colors.surface },
  touchBlocker: { zIndex: 2 },
}));
