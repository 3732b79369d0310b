import sharp from 'sharp';
import { PHOTO_LONG_EDGE } from '#rules/files';
import { LIMITS } from '#rules/limits';
import { ensure } from '../../utils/guards.js';

export const THUMBNAIL_EDGE = 400;

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });
const ensurePixels = ({ width, height }) => ensure(width * height <= LIMITS.imagePixels, 'too_many_pixels');
const asJpeg = (image, quality) => image.flatten({ background: 'white' }).jpeg({ quality }).toBuffer();

export const fromPixels = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 4 } });
export const thumbnailOf = (image) => asJpeg(image.resize(within(THUMBNAIL_EDGE)), 70);

/** sharp's own build has no HEVC decoder. libheif turns the picture upright as it decodes. */
async function openHeic(bytes) {
  const { default: heic } = await import('heic-decode');
  const pictures = await heic.all({ buffer: bytes });
  try {
    ensurePixels(pictures[0]);
    return fromPixels(await pictures[0].decode());
  } finally {
    pictures.dispose();
  }
}

async function normalise(bytes, mime) {
  const fit = within(PHOTO_LONG_EDGE);
  if (mime.startsWith('image/hei'))
    return { mime: 'image/jpeg', bytes: await asJpeg((await openHeic(bytes)).resize(fit), 85) };

  // Many phone cameras write JPEGs that decode well but draw a warning.
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height, exif, xmp, space } = await image.metadata();
  ensurePixels({ width, height });
  // What the app sends is ready as it is, and compressing it again would only blur it.
  if (!exif && !xmp && space === 'srgb' && Math.max(width, height) <= PHOTO_LONG_EDGE) return { mime, bytes };
  image.resize(fit);
  return { mime, bytes: await (mime === 'image/png' ? image.png().toBuffer() : asJpeg(image, 85)) };
}

/** Upright, at most 2,000 px, and without the metadata that says where it was taken. */
export async function preparePicture(bytes, mime) {
  const picture = await normalise(bytes, mime);
  return { ...picture, pages: 1, thumbnail: await thumbnailOf(sharp(picture.bytes, { failOn: 'error' })) };
}
