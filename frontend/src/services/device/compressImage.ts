import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;
/** Decoding takes 4 bytes per pixel, and a larger image exhausts the memory of a cheap phone. */
const MAX_PIXEL_COUNT = 65_000_000;

export const isImageTooLarge = ({ width, height }: { width: number; height: number }): boolean =>
  width * height > MAX_PIXEL_COUNT;

/** Writes an upright JPEG without metadata, such as the GPS position, and resolves to its URI. */
export const compressImage = async (uri: string): Promise<string> => {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  [image, original, context].forEach(nativeObject => nativeObject.release());
  return result.uri;
};
