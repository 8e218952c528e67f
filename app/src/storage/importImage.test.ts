import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { createTestServices } from '../../test/createTestServices';
import { resolveDataPath } from './attachments';
import { importImage } from './importImage';

const SOURCE_PATH = '/temporary/source';
const LOCATION_TEXT = 'GPS 51.5N 0.12W';

function encodeBlankImage(width, height, imageFormat) {
  const image = Skia.Surface.Make(width, height).makeImageSnapshot();
  return Buffer.from(image.encodeToBase64(imageFormat, 100), 'base64');
}

/** Adds an EXIF segment with orientation 6 (rotate 90° clockwise), followed by `LOCATION_TEXT`. */
function addExifSegment(jpeg) {
  const tiff = Buffer.from(
    '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
    'hex',
  );
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(LOCATION_TEXT)]);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

async function importBytes(sourceBytes, format = 'jpg') {
  const services = await createTestServices();
  const { files } = services;
  await files.writeBytes(SOURCE_PATH, sourceBytes);
  const attachmentPath = await importImage(services, SOURCE_PATH, { maxDimension: 100, format });
  const base64 = await files.readFile(resolveDataPath(files, attachmentPath), 'base64');
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  return {
    files,
    image,
    size: [image.width(), image.height()],
    bytes: Buffer.from(base64, 'base64'),
  };
}

test.each([
  [400, 200, [100, 50]],
  [40, 20, [40, 20]],
])('an image of %d by %d is stored at %j', async (width, height, expectedSize) => {
  const { size } = await importBytes(encodeBlankImage(width, height, ImageFormat.JPEG));

  expect(size).toEqual(expectedSize);
});

test('the EXIF orientation is applied to the pixels', async () => {
  const { size } = await importBytes(addExifSegment(encodeBlankImage(40, 20, ImageFormat.JPEG)));

  expect(size).toEqual([20, 40]);
});

test('metadata is removed', async () => {
  const { bytes } = await importBytes(addExifSegment(encodeBlankImage(40, 20, ImageFormat.JPEG)));

  expect(bytes.toString('latin1')).not.toMatch(/Exif|GPS/);
});

test('a PNG keeps its transparency', async () => {
  const { image } = await importBytes(encodeBlankImage(2, 2, ImageFormat.PNG), 'png');

  expect([...image.readPixels()]).toEqual(Array(16).fill(0));
});

test('the source file is deleted', async () => {
  const { files } = await importBytes(encodeBlankImage(2, 2, ImageFormat.PNG));

  expect(await files.hasPath(SOURCE_PATH)).toBe(false);
});

test('a file that is not an image is rejected', async () => {
  await expect(importBytes(Buffer.from('plain text'))).rejects.toThrow('Image decoding failed');
});
