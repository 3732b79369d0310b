import { HEIC } from '#rules/files';
import { Refusal } from '#rules/Refusal';
import { localFiles } from './localFiles';

export const UPLOAD_LANE = 'uploads';

/** The keys of the files that an outbox item uploads. */
export const fileKeysOf = ({ payload: { storage_keys, attachment_key, receipt_key } }) =>
  storage_keys ?? [attachment_key, receipt_key].filter(Boolean);

/** Long enough for one bar of signal, about 10 kB a second. */
export const transferTimeout = (bytes) => 60_000 + Math.round(bytes / 10);

/** Uploads a picked file, unless an earlier try did. Call it before a request that names the key. */
export async function sendFile({ api, prefix }, key) {
  const stored = await api.get(`/files/${key}`).catch((error) => (error.status === 404 ? null : Promise.reject(error)));
  if (stored) return;
  const copy = await localFiles.find(prefix, key);
  if (!copy) throw new Refusal('local_copy_missing');
  const form = new FormData();
  form.append('id', key);
  form.append('file', copy.formPart);
  await api.post('/files', form, {
    headers: { 'content-type': 'multipart/form-data' },
    timeout: transferTimeout(copy.size),
  });
  // This device could not read it, so the server's JPEG is the copy to show.
  if (copy.mime === HEIC) await localFiles.removeWhere(prefix, (name) => name === key);
}

async function download({ api, prefix }, key, name, link) {
  const file = await api.get(`/files/${key}`);
  // Followed at the address that this device reaches the server by, which need not be the public one.
  const path = file[link].slice(file[link].indexOf('/downloads?'));
  const { data, headers } = await api.request({
    url: path,
    responseType: 'arraybuffer',
    timeout: transferTimeout(file.bytes),
  });
  await localFiles.write(prefix, name, headers['content-type'], new Uint8Array(data));
  return localFiles.find(prefix, name);
}

/** The file on this device, as `{ uri, mime }`, fetched first if it is not here. A key's content never changes. */
export const localCopyOf = async (workspace, key) =>
  (await localFiles.find(workspace.prefix, key)) ?? download(workspace, key, key, 'url');

/** A picture that is on this device already stands in for its own thumbnail. */
export async function thumbnailOf(workspace, key) {
  const name = `${key}.thumbnail`;
  const [thumbnail, copy] = await Promise.all([name, key].map((kept) => localFiles.find(workspace.prefix, kept)));
  if (thumbnail) return thumbnail;
  return copy?.mime === 'image/jpeg' ? copy : download(workspace, key, name, 'thumbnail_url');
}
