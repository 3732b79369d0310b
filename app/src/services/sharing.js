import { FILE_EXTENSIONS } from '#rules/files';
import { localCopyOf, transferTimeout } from './files/fileTransfer';
import { localFiles } from './files/localFiles';
import { shareBytes } from './files/shareBytes';

// On a phone these open the share sheet, and in a browser they save the file.

// Names hold people's text, and a file system takes at most 255 bytes of it, with no separators.
const safeName = (name) =>
  Array.from(name.replace(/[^\p{L}\p{N} ._-]+/gu, '-'))
    .slice(-80)
    .join('');

/** Shares the reply of one of our routes that returns a file. */
export async function shareDownload({ api }, path, filename, params) {
  const { data, headers } = await api.request({
    url: path,
    params,
    responseType: 'arraybuffer',
    timeout: transferTimeout(0),
  });
  const [mime] = headers['content-type'].split(';');
  await shareBytes({ bytes: new Uint8Array(data), filename: safeName(filename), mime });
}

export async function shareStoredFile(workspace, key, title) {
  const { uri, mime } = await localCopyOf(workspace, key);
  const filename = safeName(`${title}.${FILE_EXTENSIONS[mime]}`);
  await shareBytes({ bytes: await localFiles.readBytes(uri), filename, mime });
}
