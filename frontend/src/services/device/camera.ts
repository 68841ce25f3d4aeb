import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { CameraService } from '../cameraService';
import { compressImage, isImageTooLarge } from './compressImage';

/** At full quality the picker copies the file to the cache without decoding it. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

const deleteFromCache = (getEntry: () => File | Directory): void => {
  try {
    const entry = getEntry();
    if (entry.exists) entry.delete();
  } catch {
    // The next launch deletes what remains.
  }
};

const deleteFile = (uri: string): void => deleteFromCache(() => new File(uri));

/** Also deletes the photos that remain when the app was killed during a preview. */
export const createDeviceCamera = (): CameraService => {
  PHOTO_DIRECTORY_NAMES.forEach(name => deleteFromCache(() => new Directory(Paths.cache, name)));

  return {
    async capturePhoto(source) {
      // The system's photo picker needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const { assets } = await (source === 'camera'
        ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
        : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
      const original = assets?.[0];
      if (original === undefined) return { status: 'cancelled' };

      try {
        if (isImageTooLarge(original)) return { status: 'too_large' };
        const uri = await compressImage(original.uri);
        const file = { uri, name: 'letter.jpg', type: 'image/jpeg' };
        return { status: 'captured', photo: { uri, file } };
      } finally {
        deleteFile(original.uri);
      }
    },

    deletePhoto: photo => deleteFile(photo.uri),
  };
};
