import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { useImperativeHandle, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Camera, CameraAccess, CameraViewProps } from '../../src/services/Camera';
import type { FileSystem } from '../../src/services/FileSystem';

/** With `failing`, access is granted and every capture rejects. */
export const FAKE_CAMERA_STATES = ['granted', 'denied', 'no_camera', 'failing'] as const;

const SCENE_SIZE = { width: 800, height: 600 };

/** A corridor with an exit door and a box in front of it, as fill colours and SVG paths. */
const SCENE_SHAPES = [
  ['#E7E2D8', 'M0 0H800V600H0Z'],
  ['#A9A69E', 'M0 470H800V600H0Z'],
  ['#4C6B63', 'M290 130H510V470H290Z'],
  ['#CFE3E6', 'M350 165H450V275H350Z'],
  ['#17866A', 'M350 70H450V112H350Z'],
  ['#C8352B', 'M150 330a25 25 0 0 1 50 0V440H150Z'],
  ['#C99A5B', 'M420 380H620V540H420Z'],
  ['#E9D3A6', 'M505 380H535V440H505Z'],
] as const;

function renderSceneJpeg(): string {
  const surface = Skia.Surface.Make(SCENE_SIZE.width, SCENE_SIZE.height);
  if (surface === null) {
    throw new Error(`Surface allocation failed: width=${SCENE_SIZE.width}`);
  }
  const paint = Skia.Paint();
  for (const [color, pathData] of SCENE_SHAPES) {
    const path = Skia.Path.MakeFromSVGString(pathData);
    if (path === null) {
      throw new Error(`Invalid SVG path: pathData=${pathData}`);
    }
    paint.setColor(Skia.Color(color));
    surface.getCanvas().drawPath(path, paint);
  }
  return surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, 90);
}

/** A camera that always shows and captures the same drawn scene. */
export function createFakeCamera(
  files: FileSystem,
  state: (typeof FAKE_CAMERA_STATES)[number] = 'granted',
): Camera {
  const getSceneJpeg = once(renderSceneJpeg);
  const getAccess = async (): Promise<CameraAccess> => (state === 'failing' ? 'granted' : state);

  async function capturePhoto(): Promise<string> {
    if (state === 'failing') {
      throw new Error(`Simulated capture failure: state=${state}`);
    }
    const path = `${files.temporaryDirectory}/capture.jpg`;
    await files.writeFile(path, getSceneJpeg(), 'base64');
    return path;
  }

  function CameraView({ ref, style }: CameraViewProps): ReactNode {
    useImperativeHandle(ref, () => ({ capturePhoto }), []);
    return (
      <View aria-hidden style={style}>
        <Image
          source={{ uri: `data:image/jpeg;base64,${getSceneJpeg()}` }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return { getAccess, requestAccess: getAccess, CameraView };
}
