import { buildStrokePath, SIGNATURE_ASPECT_RATIO, type Stroke } from '@form-kiosk/domain';
import { Canvas, Path } from '@shopify/react-native-skia';
import { clamp, compact, round } from 'es-toolkit';
import { useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { FormHostContext } from '../../../formRenderer/FormHostContext';
import { useRenderer } from '../../../formRenderer/RendererContext';

const STROKE_WIDTH = 3;
const COORDINATE_DECIMAL_COUNT = 4;

interface StrokeCanvasProps {
  strokes: Stroke[];
  onChange(strokes: Stroke[]): void;
}

/** The drawing area. Its aspect ratio is fixed and points are relative, so a resize only scales. */
export function StrokeCanvas({ strokes, onChange }: StrokeCanvasProps): ReactNode {
  const { theme, translate } = useRenderer();
  const { onActivity } = useContext(FormHostContext);
  const [width, setWidth] = useState(0);
  const height = width / SIGNATURE_ASPECT_RATIO;
  // Several gesture events can arrive between two renders.
  const activeStroke = useRef<Stroke>([]);
  const [activePath, setActivePath] = useState('');
  const finishedPath = useMemo(
    () => buildStrokePath(strokes, width, height),
    [strokes, width, height],
  );

  function addPoint({ x, y }: { x: number; y: number }): void {
    onActivity();
    activeStroke.current.push([getFraction(x, width), getFraction(y, height)]);
    setActivePath(buildStrokePath([activeStroke.current], width, height));
  }

  function finishStroke(): void {
    if (activeStroke.current.length > 0) {
      onChange([...strokes, activeStroke.current]);
    }
    activeStroke.current = [];
    setActivePath('');
  }

  // Without a minimum distance, the gesture activates before the enclosing scroll view does.
  const panGesture = usePanGesture({
    testID: 'signature-gesture',
    enabled: width > 0,
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: finishStroke,
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={translate('signature')}
        accessibilityHint={translate('signatureHint')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.area}
      >
        <Canvas style={styles.canvas}>
          {compact([finishedPath, activePath]).map((path, index) => (
            <Path
              key={index}
              path={path}
              style="stroke"
              color={theme.text}
              strokeWidth={STROKE_WIDTH}
              strokeCap="round"
              strokeJoin="round"
            />
          ))}
        </Canvas>
      </View>
    </GestureDetector>
  );
}

function getFraction(offset: number, length: number): number {
  return round(clamp(offset / length, 0, 1), COORDINATE_DECIMAL_COUNT);
}

const styles = StyleSheet.create({
  area: { width: '100%', aspectRatio: SIGNATURE_ASPECT_RATIO },
  canvas: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
