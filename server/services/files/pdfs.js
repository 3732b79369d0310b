import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PDF } from '#rules/files';
import { LIMITS } from '#rules/limits';
import { Refusal } from '#rules/Refusal';
import { ensure } from '../../utils/guards.js';
import { fromPixels, THUMBNAIL_EDGE, thumbnailOf } from './pictures.js';

const LETTER_LONG_EDGE_POINTS = 792;

const pdfium = await PDFiumLibrary.init();

/** Keeps the PDF byte for byte, since it may be signed, and draws its first page as the thumbnail. */
export async function preparePdf(bytes) {
  const pdf = await pdfium.loadDocument(bytes).catch((error) => {
    throw /password|security/i.test(error.message) ? new Refusal('file_locked') : error;
  });
  try {
    const pages = pdf.getPageCount();
    ensure(pages > 0, 'file_damaged');
    ensure(pages <= LIMITS.pagesPerDocument, 'too_many_pages');
    const page = pdf.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = THUMBNAIL_EDGE / Math.max(originalWidth, originalHeight);
    const thumbnail = await thumbnailOf(fromPixels(await page.render({ scale, render: 'bitmap' })));
    return { mime: PDF, bytes, pages, thumbnail };
  } finally {
    pdf.destroy();
  }
}

/** One PDF from pictures and PDFs, in order. A picture is embedded as it is, on a page of its own shape. */
export async function joinIntoPdf(parts) {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const joined = await PDFDocument.create();
  for (const { mime, bytes } of parts) {
    if (mime === PDF) {
      // Insurers often encrypt a certificate against editing, with an empty password for reading.
      const source = await PDFDocument.load(bytes, { password: '' });
      for (const page of await joined.copyPages(source, source.getPageIndices())) joined.addPage(page);
    } else {
      const picture = await (mime === 'image/png' ? joined.embedPng(bytes) : joined.embedJpg(bytes));
      const size = picture.scaleToFit(LETTER_LONG_EDGE_POINTS, LETTER_LONG_EDGE_POINTS);
      joined.addPage([size.width, size.height]).drawImage(picture, size);
    }
  }
  return preparePdf(await joined.save());
}
