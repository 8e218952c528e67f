import { countCodePoints } from '@form-kiosk/domain';
import { clamp } from 'es-toolkit';
import { useContext, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { motion } from '../../ui';
import { estimateLongestWordWidth } from '../controls/estimateLongestWordWidth';
import { KioskText } from '../controls/KioskText';
import { FormHostContext } from '../FormHostContext';
import { useRenderer } from '../RendererContext';

const LONG_TEXT_LENGTHS = { display: 48, question: 80 };
const MIN_HEIGHT_FOR_FULL_SIZE = 670;
const REDUCED_SCALE = 0.7;
const MIN_SCALE = 0.55;

interface PageHeadingProps {
  text: string;
  variant: 'display' | 'question';
  isCentered?: boolean;
}

/** The heading of a page. It takes the screen reader's focus after the page transition. */
export function PageHeading({ text, variant, isCentered }: PageHeadingProps): ReactNode {
  const { metrics, viewport, layout } = useRenderer();
  const { isInteractive } = useContext(FormHostContext);
  const headingRef = useRef<ComponentRef<typeof Text>>(null);
  const [width, setWidth] = useState(viewport.width - 2 * layout.gutter);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (isInteractive && headingRef.current !== null) {
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      }
    }, motion.pageMilliseconds);
    return () => clearTimeout(timeout);
  }, [isInteractive]);

  const wordWidth = estimateLongestWordWidth(text, 'serif', metrics.typeScale[variant][0]);
  const isReduced =
    viewport.height < MIN_HEIGHT_FOR_FULL_SIZE ||
    countCodePoints(text) > LONG_TEXT_LENGTHS[variant];
  const maxScale = isReduced ? REDUCED_SCALE : 1;
  const scale = clamp(width / wordWidth, MIN_SCALE, maxScale);

  return (
    <KioskText
      ref={headingRef}
      variant={variant}
      headingLevel={1}
      scale={scale}
      isCentered={isCentered}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {text}
    </KioskText>
  );
}
