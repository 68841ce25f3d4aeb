import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CameraService } from '../../src/services/cameraService';
import { compressImage, isImageTooLarge } from '../../src/services/device/compressImage';
import { readSetting, recordEvent } from './settings';

/** A file chooser replaces the camera. The setting `isCameraDenied` refuses the permission. */
export const createBrowserCamera = (): CameraService => ({
  async capturePhoto(source) {
    if (source === 'camera' && readSetting('isCameraDenied', false)) return { status: 'denied' };

    const original = (await launchImageLibraryAsync()).assets?.[0];
    if (original === undefined) return { status: 'cancelled' };
    if (isImageTooLarge(original)) return { status: 'too_large' };

    const uri = await compressImage(original.uri);
    return { status: 'captured', photo: { uri, file: await (await fetch(uri)).blob() } };
  },

  deletePhoto: () => recordEvent('photosDeleted'),
});
