import { readFile } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import { FILE_EXTENSIONS, PDF } from '#rules/files';
import { Refusal } from '#rules/Refusal';
import { ensure } from '../../utils/guards.js';
import { preparePicture } from './pictures.js';

// These run in a worker. Each resolves to `{ mime, bytes, pages, thumbnail }`.

const loadPdfTools = () => import('./pdfs.js');

function blameTheFile(error) {
  throw error instanceof Refusal ? error : new Refusal('file_damaged');
}

/** Goes by the content alone: a file's name and declared type are whatever the sender says. */
export async function prepareUpload(bytes) {
  const { mime } = (await fileTypeFromBuffer(bytes).catch(blameTheFile)) ?? {};
  ensure(FILE_EXTENSIONS[mime], 'file_type_refused');
  const prepare = mime === PDF ? (await loadPdfTools()).preparePdf : preparePicture;
  return prepare(bytes, mime).catch(blameTheFile);
}

export async function joinPages(files) {
  // pdf-lib reads a JPEG from the start of its ArrayBuffer, and a small Buffer is a slice of a shared one.
  const read = async ({ mime, path }) => ({ mime, bytes: new Uint8Array(await readFile(path)) });
  const parts = await Promise.all(files.map(read));
  return (await loadPdfTools()).joinIntoPdf(parts).catch(blameTheFile);
}
