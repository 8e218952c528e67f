import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import type { AppServices } from '../services/AppServices';
import { ATTACHMENT_DIRECTORY, writeAttachment } from './attachments';

const ENCODINGS = {
  png: { imageFormat: ImageFormat.PNG, quality: 100, backgroundColor: 'transparent' },
  jpg: { imageFormat: ImageFormat.JPEG, quality: 80, backgroundColor: 'white' },
};

interface ImportImageOptions {
  /** The longer side of the result, in pixels. A smaller image keeps its size. */
  maxDimension: number;
  /** Only `png` keeps transparency. */
  format: keyof typeof ENCODINGS;
}

/**
 * Stores a downscaled copy of the image at `sourcePath` and returns its attachment path.
 * Deletes `sourcePath`, also after a failure.
 */
export async function importImage(
  { files, generateId }: Pick<AppServices, 'files' | 'generateId'>,
  sourcePath: string,
  options: ImportImageOptions,
): Promise<string> {
  try {
    const base64 = reencodeImage(await files.readFile(sourcePath, 'base64'), options);
    const attachmentPath = `${ATTACHMENT_DIRECTORY}/${generateId()}.${options.format}`;
    await writeAttachment(files, attachmentPath, base64);
    return attachmentPath;
  } finally {
    await files.deletePath(sourcePath);
  }
}

/** Skia's decoder applies the EXIF orientation. Only pixels are copied, so no metadata remains. */
function reencodeImage(sourceBase64: string, { maxDimension, format }: ImportImageOptions): string {
  const data = Skia.Data.fromBase64(sourceBase64);
  const source = Skia.Image.MakeImageFromEncoded(data);
  if (source === null) {
    throw new Error(`Image decoding failed: base64Length=${sourceBase64.length}`);
  }
  const scale = Math.min(1, maxDimension / Math.max(source.width(), source.height()));
  const width = Math.max(1, Math.round(source.width() * scale));
  const height = Math.max(1, Math.round(source.height() * scale));
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Surface allocation failed: width=${width}, height=${height}`);
  }

  const { imageFormat, quality, backgroundColor } = ENCODINGS[format];
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(backgroundColor));
  // On a device, `drawImageRectOptions` ignores mipmaps, so a large reduction would alias.
  canvas.scale(width / source.width(), height / source.height());
  canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  const result = surface.makeImageSnapshot();
  const base64 = result.encodeToBase64(imageFormat, quality);
  for (const resource of [result, surface, source, data]) {
    resource.dispose();
  }
  return base64;
}
