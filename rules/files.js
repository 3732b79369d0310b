export const PDF = 'application/pdf';
export const HEIC = 'image/heic';

/** The types that can be uploaded, each with the extension that it is saved under. */
export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  [HEIC]: 'heic',
  'image/heif': 'heic',
  [PDF]: 'pdf',
};

export const PHOTO_LONG_EDGE = 2000;
export const JOINED_DOCUMENT_BYTES = 50 * 1024 * 1024;
