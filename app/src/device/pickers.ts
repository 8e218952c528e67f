import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../services/system';
import { parseFileUrl, splitPath } from './filePaths';
import { files } from './files';
import { findErrorCode } from './findErrorCode';
import { moveToTemporaryDirectory } from './moveToTemporaryDirectory';

/** Bounds the memory that Skia needs to decode the image. */
const MAX_IMAGE_DIMENSION_PX = 2560;

async function pickImage(): Promise<PickedFile | undefined> {
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_IMAGE_DIMENSION_PX,
    maxHeight: MAX_IMAGE_DIMENSION_PX,
    // A quality below 1 makes both platforms re-encode HEIC, which Skia cannot decode, as JPEG.
    quality: 0.9,
  });
  if (didCancel) {
    return undefined;
  }
  const asset = assets?.[0];
  if (asset?.uri === undefined) {
    throw new Error(`Image picker failed: errorCode=${errorCode}`);
  }
  const path = await moveToTemporaryDirectory(parseFileUrl(asset.uri));
  return { path, name: asset.fileName ?? splitPath(path).name };
}

async function copyDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // The partial copy may occupy the last free space.
    await files.deleteLibraryFiles();
    throw new Error(`Copying the picked document failed: copyError=${copy.copyError}`);
  }
  // The library creates a directory with a unique name for each copy.
  const copyPath = parseFileUrl(copy.localUri);
  const copyDirectory = splitPath(copyPath).directory;
  try {
    return await moveToTemporaryDirectory(copyPath, splitPath(copyDirectory).name);
  } finally {
    await files.deletePath(copyDirectory);
  }
}

async function pickDocument(): Promise<PickedFile | undefined> {
  try {
    // No type filter: mail and messaging apps save ZIP files under several MIME types.
    const [pickedDocument] = await pick();
    const path = await copyDocument(pickedDocument.uri);
    return { path, name: pickedDocument.name ?? splitPath(path).name };
  } catch (error) {
    if (findErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

export const pickers: Pickers = { pickImage, pickDocument };
