import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A white page with a red square in its top left corner, so that a test can tell which way up it is. */
export function pagePicture({ width = 300, height = 400 } = {}) {
  const mark = { create: { width: 60, height: 60, channels: 3, background: 'red' } };
  const page = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return page.composite([{ input: mark, gravity: 'northwest' }]);
}

export const samplePhoto = (size) => pagePicture(size).jpeg().toBuffer();

/** `security` is pdf-lib's encryption options. */
export async function samplePdf(pages = 1, security) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pages; page += 1) pdf.addPage([612, 792]).drawText(`Page ${page}`, { x: 72, y: 700 });
  if (security) pdf.encrypt(security);
  return Buffer.from(await pdf.save());
}

/** Uploads as a person from fleet.js, and resolves to `{ storage_key, mime, pages, bytes }`. */
export async function postFile(person, bytes, { id, name = 'scan.jpg' } = {}) {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('file', new Blob([bytes ?? (await samplePhoto())]), name);
  return person.post('/files', form);
}

export async function postDocument(person, { pages = [undefined], ...fields } = {}) {
  const files = await Promise.all(pages.map((bytes) => postFile(person, bytes)));
  const storage_keys = files.map((file) => file.storage_key);
  return person.post('/documents', { doc_type: 'other', owner_type: 'driver', storage_keys, ...fields });
}

export async function downloadFile(person, key, link = 'url') {
  const response = await fetch((await person.get(`/files/${key}`))[link]);
  return Buffer.from(await response.arrayBuffer());
}
