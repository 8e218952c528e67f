import { useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import { Keyboard, useWindowDimensions, type LayoutRectangle, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import type { DismissibleProps } from './Overlay';

interface MenuAnchor {
  anchorRef: RefObject<ComponentRef<typeof View> | null>;
  openMenu(): void;
  menuProps: DismissibleProps & { anchor: LayoutRectangle };
}

/** Holds a menu's visibility and the window frame of the view that it is attached to. */
export function useMenuAnchor(): MenuAnchor {
  const anchorRef = useRef<ComponentRef<typeof View>>(null);
  const windowSize = useWindowDimensions();
  const [isVisible, setIsVisible] = useState(false);
  const [anchor, setAnchor] = useState({ x: 0, y: 0, width: 0, height: 0 });

  // Rotation, which changes `windowSize`, and a closing keyboard both move the anchor.
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    function measureAnchor(): void {
      anchorRef.current?.measureInWindow((x, y, width, height) =>
        setAnchor({ x, y, width, height }),
      );
    }
    measureAnchor();
    const subscription = KeyboardEvents.addListener('keyboardDidHide', measureAnchor);
    return () => subscription.remove();
  }, [isVisible, windowSize]);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return {
    anchorRef,
    openMenu,
    menuProps: { anchor, isVisible, onDismiss: () => setIsVisible(false) },
  };
}
