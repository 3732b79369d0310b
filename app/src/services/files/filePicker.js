import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { FILE_EXTENSIONS, HEIC, PDF } from '#rules/files';
import { LIMITS } from '#rules/limits';
import { Refusal } from '#rules/Refusal';
import { localFiles } from './localFiles';
import { shrinkPhoto } from './shrinkPhoto';

// Photos and Files use the system's own pickers, which need no permission.
const PICKERS = {
  camera: () => ImagePicker.launchCameraAsync(),
  photos: (limit) =>
    ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  files: (limit) => getDocumentAsync({ type: Object.keys(FILE_EXTENSIONS), multiple: limit > 1, base64: false }),
};

export const isCameraDenied = async () => (await ImagePicker.getCameraPermissionsAsync()).status === 'denied';
export const askForCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

async function readyToSend({ uri, name, size, mimeType: mime }) {
  // Before it is read: a phone has no memory for a huge one. A picture may yet shrink to fit.
  if (mime === PDF && size > LIMITS.fileBytes) throw new Refusal('file_too_large');
  if (mime === PDF) return { uri, mime };
  try {
    return { uri: await shrinkPhoto(uri), mime: 'image/jpeg' };
  } catch (cause) {
    // Most browsers and older Android phones cannot read HEIC, and some cannot name its type. The server converts it.
    if (FILE_EXTENSIONS[mime] === 'heic' || /\.hei[cf]$/i.test(name)) return { uri, mime: HEIC };
    throw new Refusal(FILE_EXTENSIONS[mime] ? 'file_damaged' : 'file_type_refused', { cause });
  }
}

async function keepCopy({ prefix, platform }, asset) {
  const { uri, mime } = await readyToSend(asset);
  const bytes = await localFiles.readBytes(uri);
  if (bytes.length > LIMITS.fileBytes) throw new Refusal('file_too_large');
  const key = platform.newId();
  await localFiles
    .write(prefix, key, mime, bytes)
    .catch((cause) => Promise.reject(new Refusal('storage_failed', { cause })));
  return { key, mime };
}

/** Lets the user choose from `camera`, `photos` or `files`. Not every picker can hold them to the `limit`. */
export const pickAssets = async (source, limit) => (await PICKERS[source](limit)).assets ?? [];

/**
 * Keeps a copy of each under the key that the server will store it by. Resolves to the `files` kept, as
 * `{ key, mime }`, and why any other was `refused`.
 */
export async function keepAssets(workspace, assets, limit) {
  const files = [];
  let refused = assets.length > limit ? new Refusal('too_many_pages') : null;
  // One at a time: a decoded photo takes up to 200 MB.
  for (const asset of assets.slice(0, limit)) {
    try {
      files.push(await keepCopy(workspace, asset));
    } catch (error) {
      refused = error;
    }
  }
  return { files, refused };
}
