import { getDocumentAsync } from 'expo-document-picker';
import { LIMITS } from '#rules/limits';
import { Refusal } from '#rules/Refusal';
import { transferTimeout } from './files/fileTransfer';

/** Resolves to `{ name, size, formPart }`, or null if the user backs out. */
export async function pickImportFile() {
  // Any type: phones and browsers give a CSV file half a dozen different ones, and the server goes by its content.
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  const { name, size = 0, uri, file } = asset;
  if (size > LIMITS.fileBytes) throw new Refusal('file_too_large');
  return { name, size, formPart: file ?? { uri, name, type: 'application/octet-stream' } };
}

/** Calls `onSent` with the share of the file that has gone, from 0 to 1. */
export function uploadImport(api, file, fields, onSent) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, typeof value === 'object' ? JSON.stringify(value) : String(value));
  form.append('file', file.formPart);
  return api.post('/imports', form, {
    headers: { 'content-type': 'multipart/form-data' },
    timeout: transferTimeout(file.size),
    onUploadProgress: ({ progress = 0 }) => onSent(progress),
  });
}
