import { confirm } from './fixtures.js';

const asFile = (buffer) =>
  buffer.toString('latin1', 0, 4) === '%PDF'
    ? { buffer, name: 'scan.pdf', mimeType: 'application/pdf' }
    : { buffer, name: 'scan.jpg', mimeType: 'image/jpeg' };

/** In the open source sheet, picks Camera, Photos or Files and hands it JPEGs and PDFs. */
export async function chooseFiles(page, source, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await confirm(page, source);
  await (await chooser).setFiles(buffers.map(asFile));
}
