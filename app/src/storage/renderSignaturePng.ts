import { buildStrokePath, SIGNATURE_ASPECT_RATIO, type Stroke } from '@form-kiosk/domain';
import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

const WIDTH = 900;
const HEIGHT = WIDTH / SIGNATURE_ASPECT_RATIO;
const STROKE_WIDTH = 6;
const INK_COLOR = '#12211D';
const BACKGROUND_COLOR = '#FFFFFF';

/** Returns a base64 PNG of `strokes` as dark ink on white, whatever the kiosk's theme. */
export function renderSignaturePng(strokes: Stroke[]): string {
  // A raster surface needs no GPU context, so it also works while the app is in the background.
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  const path = Skia.Path.MakeFromSVGString(buildStrokePath(strokes, WIDTH, HEIGHT));
  if (surface === null || path === null) {
    throw new Error(`Signature rendering failed: strokeCount=${strokes.length}`);
  }
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(INK_COLOR));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(BACKGROUND_COLOR));
  canvas.drawPath(path, paint);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64(ImageFormat.PNG);
  for (const resource of [image, paint, path, surface]) {
    resource.dispose();
  }
  return base64;
}
