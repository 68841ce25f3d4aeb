import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createDeviceCamera } from '../../../src/services/device/camera';

const mockDeletedUris = [];

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  const Entry = jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeletedUris.push(segments.join('/')),
  }));
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const setUpCamera = (size = { width: 3000, height: 4000 }) => {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'compressed.jpg' })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  const result = { canceled: false, assets: [{ uri: 'original.heic', ...size }] };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

  const camera = createDeviceCamera();
  mockDeletedUris.length = 0;
  return { camera, context, image };
};

beforeEach(() => {
  jest.clearAllMocks();
  mockDeletedUris.length = 0;
});

it('deletes the photos of a previous run at launch', () => {
  createDeviceCamera();

  expect(mockDeletedUris).toEqual(['cache/ImagePicker', 'cache/ImageManipulator']);
});

it('converts any image to a JPEG that FormData can upload', async () => {
  const { camera, image } = setUpCamera();

  const { photo } = await camera.capturePhoto('camera');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(photo.file).toEqual({ uri: 'compressed.jpg', name: 'letter.jpg', type: 'image/jpeg' });
});

it.each([
  [{ width: 3000, height: 4000 }, [[{ height: 2000 }]]],
  [{ width: 4000, height: 3000 }, [[{ width: 2000 }]]],
  [{ width: 1500, height: 2000 }, []],
])('limits the long side of %j to 2,000 pixels', async (size, expectedCalls) => {
  const { camera, context } = setUpCamera(size);

  await camera.capturePhoto('camera');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('deletes the original at once and the compressed photo on request', async () => {
  const { camera } = setUpCamera();

  camera.deletePhoto((await camera.capturePhoto('camera')).photo);

  expect(mockDeletedUris).toEqual(['original.heic', 'compressed.jpg']);
});

it('deletes an original that cannot be decoded', async () => {
  const { camera, context } = setUpCamera();
  context.renderAsync.mockRejectedValue(new Error('not an image'));

  await expect(camera.capturePhoto('library')).rejects.toThrow('not an image');

  expect(mockDeletedUris).toEqual(['original.heic']);
});

it('refuses a huge image without decoding it', async () => {
  const { camera } = setUpCamera({ width: 12_000, height: 9000 });

  expect(await camera.capturePhoto('library')).toEqual({ status: 'too_large' });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

it('reports a refused permission without opening the camera', async () => {
  const { camera } = setUpCamera();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.capturePhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('opens the library without the camera permission', async () => {
  await setUpCamera().camera.capturePhoto('library');

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a cancellation', async () => {
  const { camera } = setUpCamera();
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.capturePhoto('camera')).toEqual({ status: 'cancelled' });
});
