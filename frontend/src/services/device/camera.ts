import * as ImagePicker from 'expo-image-picker';

import type { CameraService, PhotoSource } from '../cameraService';
import { compressImage, isImageTooLarge } from './compressImage';
import { deleteCachedFile, deleteCacheDirectory } from './deleteFromCache';
import { runSystemScreen } from './systemScreens';

/** At full quality the picker copies the file to the cache without decoding it. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** The system's photo picker needs no permission. */
const requestPermission = async (source: PhotoSource): Promise<boolean> =>
  source === 'library' ||
  (await runSystemScreen(ImagePicker.requestCameraPermissionsAsync)).granted;

/** Also deletes the photos that remain when the app was killed during a preview. */
export const createDeviceCamera = (): CameraService => {
  PHOTO_DIRECTORY_NAMES.forEach(deleteCacheDirectory);

  return {
    async capturePhoto(source) {
      if (!(await requestPermission(source))) return { status: 'denied' };

      const { assets } = await runSystemScreen(() =>
        source === 'camera'
          ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
          : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)
      );
      const original = assets?.[0];
      if (original === undefined) return { status: 'cancelled' };

      try {
        if (isImageTooLarge(original)) return { status: 'too_large' };
        const uri = await compressImage(original.uri);
        const file = { uri, name: 'letter.jpg', type: 'image/jpeg' };
        return { status: 'captured', photo: { uri, file } };
      } finally {
        deleteCachedFile(original.uri);
      }
    },

    deletePhoto: photo => deleteCachedFile(photo.uri),
  };
};
