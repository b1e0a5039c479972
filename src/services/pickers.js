import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

/**
 * @typedef {{status: 'picked', file: import('./files').LocalFile} | {status: 'cancelled' | 'denied'}}
 *   PickResult
 */

const MAX_IMAGE_DIMENSION = 2048;
const JPEG_QUALITY = 0.8;
const IOS_DISMISSAL_DURATION_MS = 600;

/**
 * An iOS picker can return its result before its dismissal animation ends. UIKit ignores the
 * dismissal of the sheet below until then, which would leave an empty modal over the app.
 */
async function waitForPickerDismissal() {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/** Re-encoding turns HEIC into JPEG and drops metadata such as the photo's location. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_DIMENSION) {
    context.resize(
      width > height ? { width: MAX_IMAGE_DIMENSION } : { height: MAX_IMAGE_DIMENSION },
    );
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const pickers = {
  /** @returns {Promise<PickResult>} */
  async pickDocument(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return { status: 'cancelled' };
    await waitForPickerDismissal();
    const [{ uri, name, mimeType }] = assets;
    return { status: 'picked', file: { uri, name, mimeType } };
  },

  /**
   * The system's library picker needs no permission, so only the camera can be denied.
   *
   * @param {'camera' | 'library'} source
   * @returns {Promise<PickResult>}
   */
  async pickImage(source) {
    const isCamera = source === 'camera';
    if (isCamera && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = isCamera ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
    if (canceled) return { status: 'cancelled' };
    const [asset] = assets;
    const stem = asset.fileName?.replace(/\.[^.]*$/, '') ?? 'Photo';
    const [uri] = await Promise.all([convertToJpeg(asset), waitForPickerDismissal()]);
    return { status: 'picked', file: { uri, name: `${stem}.jpg`, mimeType: 'image/jpeg' } };
  },
};
