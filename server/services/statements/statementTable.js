import { formatDay } from '#rules/days';
import { formatMoney } from '#rules/money';
import { INK, LEFT, WIDTH } from './StatementSheet.js';

const INSET = 6;
const PADDING = 2;
const HEADING_HEIGHT = 18;
const SECTION_GAP = 10;
const DATE = { x: LEFT + INSET, width: 66, color: INK.quiet };
const BODY = { x: LEFT + 76, width: WIDTH - 76 - 96 };
const AMOUNT = { x: LEFT + WIDTH - 96, width: 96 - INSET, align: 'right' };

function drawHeading(sheet, text) {
  sheet.panel(LEFT, sheet.y, WIDTH, HEADING_HEIGHT);
  sheet.write({ text, x: DATE.x, width: WIDTH, size: 10, bold: true }, sheet.y + PADDING);
  sheet.y += HEADING_HEIGHT;
}

function layOut(sheet, { title, detail, bold, isMinor, ...row }) {
  const body = [
    { ...BODY, text: title, bold, color: isMinor ? INK.quiet : INK.text },
    { ...BODY, text: detail, size: 8.5, color: INK.quiet },
  ];
  return { ...row, bold, body, height: sheet.measure(body[0]) + sheet.measure(body[1]) + 2 * PADDING };
}

function drawRow(sheet, { date, amount, bold, body, height, ruled }) {
  if (ruled) sheet.rule();
  const y = sheet.y + PADDING;
  sheet.write({ ...DATE, text: date && formatDay(date) }, y);
  sheet.stack(body, y);
  sheet.write({ ...AMOUNT, text: amount && formatMoney(amount), bold }, y);
  sheet.y += height;
}

/**
 * A headed table of `{ date, title, detail, amount, bold, isMinor, ruled }` rows. The heading repeats on each page, and
 * a row that `staysWithAbove`, such as a subtotal, never starts one.
 */
export function drawTable(sheet, heading, rows) {
  const blocks = [];
  for (const row of rows.map((each) => layOut(sheet, each))) {
    if (row.staysWithAbove) blocks.at(-1).push(row);
    else blocks.push([row]);
  }
  const heightOf = (block) => block.reduce((sum, { height }) => sum + height, 0);

  sheet.y += SECTION_GAP;
  sheet.turnPageFor(HEADING_HEIGHT + heightOf(blocks[0]));
  drawHeading(sheet, heading);
  for (const block of blocks) {
    if (sheet.turnPageFor(heightOf(block))) drawHeading(sheet, `${heading}, continued`);
    for (const row of block) drawRow(sheet, row);
  }
}
