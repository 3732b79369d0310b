import { PHOTO_LONG_EDGE } from '#rules/files';

const QUALITY = 0.7;

// expo-image-manipulator resamples in JavaScript here, which freezes the page, and turns transparent paper black.
export async function shrinkPhoto(uri) {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(photo.width, photo.height));
  const canvas = new OffscreenCanvas(Math.round(photo.width * scale), Math.round(photo.height * scale));
  const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY }));
}
