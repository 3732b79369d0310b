import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { FILE_EXTENSIONS, PDF } from '#rules/files';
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

async function readyToSend({ uri, mimeType: mime }) {
  if (mime === PDF) return { uri, mime };
  try {
    return { uri: await shrinkPhoto(uri), mime: 'image/jpeg' };
  } catch (cause) {
    // Most browsers and older Android phones cannot read HEIC, so the server converts it.
    if (FILE_EXTENSIONS[mime] === 'heic') return { uri, mime };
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

/**
 * Lets the user choose up to `limit` files from `camera`, `photos` or `files`, and keeps a copy of each under the key
 * that the server will store it by. Resolves to the `files` kept, as `{ key, mime }`, and why any other was `refused`.
 */
export async function pickFiles(workspace, source, limit) {
  const assets = (await PICKERS[source](limit)).assets ?? [];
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
