import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';

// pdfkit's built-in fonts silently drop letters such as ễ and Ł.
const fontFile = (weight) => fileURLToPath(import.meta.resolve(`notosans-fontface/fonts/NotoSans-${weight}.ttf`));
const FONTS = { regular: fontFile('Regular'), bold: fontFile('SemiBold') };

// Noto Sans has no minus sign and no arrows.
const STAND_INS = { '−': '-', '→': '->' };
const printable = (text) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[−→]/g, (sign) => STAND_INS[sign]);

export const INK = { text: '#212529', quiet: '#495057', green: '#377B48', panel: '#F1F4F7', rule: '#D5DAE0' };

export const LEFT = 48;
export const WIDTH = 516;
const TOP = 48;
const BOTTOM = 728;
const FOOTER_TOP = 746;

/** Letter pages that are filled from the top: `y` is where the next thing goes. Lengths are in points. */
export class StatementSheet {
  #pdf;
  y = TOP;

  constructor(info) {
    this.#pdf = new PDFDocument({
      size: 'LETTER',
      margin: 0,
      font: FONTS.regular,
      bufferPages: true,
      lang: 'en-US',
      info,
    });
  }

  #styled(text, { size = 9, bold = false, color = INK.text }) {
    this.#pdf.font(bold ? FONTS.bold : FONTS.regular, size).fillColor(color);
    return printable(text);
  }

  /** The height of a piece of text: `{ text, x, width, align, size, bold, color }`. */
  measure({ text, width, ...style }) {
    return text ? this.#pdf.heightOfString(this.#styled(text, style), { width }) : 0;
  }

  /** Draws a piece of text and returns the `y` below it. With a `height`, what does not fit ends in an ellipsis. */
  write({ text, x = LEFT, width, align, height, ...style }, y) {
    if (!text) return y;
    return this.#pdf.text(this.#styled(text, style), x, y, { width, align, height, ellipsis: true }).y;
  }

  /** Draws pieces one under another. */
  stack(pieces, y) {
    return pieces.reduce((below, piece) => this.write(piece, below), y);
  }

  panel(x, y, width, height, color = INK.panel) {
    this.#pdf.roundedRect(x, y, width, height, 3).fill(color);
  }

  rule(color = INK.rule) {
    this.#pdf.rect(LEFT, this.y, WIDTH, 0.5).fill(color);
  }

  /** Starts a new page unless `height` fits on this one, and says whether it did. */
  turnPageFor(height) {
    if (this.y + height <= BOTTOM) return false;
    this.#pdf.addPage();
    this.y = TOP;
    return true;
  }

  /** Puts a footer and a number on every page, and resolves to the file. */
  finish(footer) {
    const { count } = this.#pdf.bufferedPageRange();
    const style = { size: 8, color: INK.quiet, height: 12 };
    for (let page = 1; page <= count; page += 1) {
      this.#pdf.switchToPage(page - 1);
      this.write({ ...style, text: footer, width: WIDTH - 80 }, FOOTER_TOP);
      this.write({ ...style, text: `Page ${page} of ${count}`, width: WIDTH, align: 'right' }, FOOTER_TOP);
    }
    this.#pdf.end();
    return buffer(this.#pdf);
  }
}
