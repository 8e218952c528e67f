import { useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import { Keyboard, useWindowDimensions, type LayoutRectangle, type View } from 'react-native';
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

  // `windowSize` is a dependency because rotation moves the anchor.
  useEffect(() => {
    if (isVisible) {
      anchorRef.current?.measureInWindow((x, y, width, height) =>
        setAnchor({ x, y, width, height }),
      );
    }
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
