import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LONG_EDGE } from '#rules/files';

const QUALITY = 0.7;

/** The address of an upright JPEG copy, at most 2,000 px on its long edge. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded, because the size that a picker reports may be from before rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > PHOTO_LONG_EDGE)
    context.resize({ [width > height ? 'width' : 'height']: PHOTO_LONG_EDGE });
  const photo = await context.renderAsync();
  const saved = await photo.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  [context, original, photo].forEach((bitmap) => bitmap.release());
  return saved.uri;
}
