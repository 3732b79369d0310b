import { formatDay } from '#rules/days';
import { itemDetail, itemLabel } from '#rules/items';
import { formatCount, formatMoney, isNegative, negateMoney } from '#rules/money';
import { formatPeriod } from '#rules/payWeek';
import { settlementBreakdown } from '#rules/settlementBreakdown';
import { STATUS_LABELS } from '#rules/settlementStatus';
import { INK, LEFT, StatementSheet, WIDTH } from './StatementSheet.js';
import { drawTable } from './statementTable.js';

const GAP = 10;
const TILE_HEIGHT = 46;
const CAPTION = { size: 8, color: INK.quiet };

const joined = (...parts) => parts.filter(Boolean).join(' · ');
const totalRow = (title, amount) => ({ title, amount, bold: true, ruled: true, staysWithAbove: true });
const columnOf = (index, count) => {
  const width = (WIDTH - GAP * (count - 1)) / count;
  return { x: LEFT + index * (width + GAP), width };
};

function drawLetterhead(sheet, { company, number, revision, status }) {
  const [left, right] = [{ width: 320 }, { x: LEFT + 330, width: WIDTH - 330, align: 'right' }];
  const authority = joined(
    company.dot_number && `USDOT ${bare(company.dot_number)}`,
    company.mc_number && `MC ${bare(company.mc_number)}`,
  );
  const title = status === 'draft' ? 'Draft settlement' : 'Settlement statement';
  const bottoms = [
    sheet.stack(
      [
        { ...left, text: company.name, size: 15, bold: true },
        { ...left, text: authority, color: INK.quiet },
      ],
      sheet.y,
    ),
    sheet.stack(
      [
        { ...right, text: title, size: 15, bold: true, color: INK.green },
        { ...right, text: joined(`No. ${number}`, revision > 1 && `Revision ${revision}`), color: INK.quiet },
      ],
      sheet.y,
    ),
  ];
  sheet.y = Math.max(...bottoms) + GAP;
  sheet.rule(INK.green);
}

/** People type these numbers with or without their prefix. */
const bare = (authorityNumber) => authorityNumber.replace(/^(US ?DOT|DOT|MC)[\s#-]*/i, '');

/** A row of `[caption, value, note]` facts. */
function drawFacts(sheet, facts) {
  const bottoms = facts.map(([caption, value, note], index) => {
    const column = columnOf(index, facts.length);
    const pieces = [
      { ...CAPTION, text: caption },
      { text: value, size: 10, bold: true },
      { ...CAPTION, text: note },
    ];
    return sheet.stack(
      pieces.map((piece) => ({ ...column, ...piece })),
      sheet.y + GAP,
    );
  });
  sheet.y = Math.max(...bottoms);
}

function drawTiles(sheet, { gross, deductions, net }) {
  const y = sheet.y + GAP;
  Object.entries({ Gross: gross, Deductions: deductions, Net: net }).forEach(([caption, amount], index) => {
    const { x, width } = columnOf(index, 3);
    const isNet = caption === 'Net';
    const place = { x: x + GAP, width: width - GAP, ...(isNet && { color: 'white' }) };
    sheet.panel(x, y, width, TILE_HEIGHT, isNet ? INK.green : INK.panel);
    sheet.stack(
      [
        { ...CAPTION, ...place, text: caption },
        { ...place, text: formatMoney(amount), size: 16, bold: true },
      ],
      y + 7,
    );
  });
  sheet.y = y + TILE_HEIGHT;
}

const tripRows = (trip) => [
  {
    date: trip.delivered_on,
    title: `${trip.reference}: ${trip.origin} to ${trip.destination}`,
    detail: joined(trip.arithmetic, trip.rate_type !== 'per_mile' && `${formatCount(trip.loaded_miles)} mi`),
    amount: trip.earnings,
    ruled: true,
  },
  ...trip.extras.map((extra, index) => ({
    title: `${itemLabel(extra)}: ${itemDetail(extra)}`,
    amount: extra.amount,
    isMinor: true,
    staysWithAbove: index < 5,
  })),
];

const groupRows = ({ label, items, subtotal }) => [
  ...items.map((item, index) => ({
    date: item.date,
    title: joined(label, itemDetail(item)),
    amount: item.amount,
    ruled: index === 0,
  })),
  ...(items.length > 1 ? [{ title: `${label} subtotal`, amount: subtotal, bold: true, staysWithAbove: true }] : []),
];

function summaryRows({ gross, deductions, net, amount_due, status }) {
  const carried = `${formatMoney(negateMoney(net))} carries to the next settlement.`;
  return [
    { title: 'Gross', amount: gross },
    { title: 'Deductions', amount: negateMoney(deductions), staysWithAbove: true },
    totalRow('Net', net),
    { ...totalRow(status === 'paid' ? 'Amount paid' : 'Amount due', amount_due), detail: isNegative(net) && carried },
  ];
}

function drawStanding(sheet, { escrow_balance, year_to_date }, { loaded_miles, empty_miles, miles, pay_per_mile }) {
  const { year, gross, net } = year_to_date;
  drawFacts(sheet, [
    ['Miles', formatCount(miles), `${formatCount(loaded_miles)} loaded, ${formatCount(empty_miles)} empty`],
    ['Pay per mile', pay_per_mile ? formatMoney(pay_per_mile) : '—'],
    ['Escrow balance', formatMoney(escrow_balance)],
    [`Year to date, ${year}`, `${formatMoney(net)} net`, `${formatMoney(gross)} gross`],
  ]);
}

/** A settlement on paper, drawn from its own record alone, so that it reads the same in later years. */
export function statementPdf(settlement) {
  const { company, number, driver_name, status, paid_on, reference } = settlement;
  const breakdown = settlementBreakdown(settlement);
  const sheet = new StatementSheet({ Title: `Settlement ${number}, ${driver_name}`, Author: company.name });

  drawLetterhead(sheet, settlement);
  drawFacts(sheet, [
    ['Driver', driver_name],
    ['Period', formatPeriod(settlement)],
    ['Status', paid_on ? `Paid ${formatDay(paid_on)}` : STATUS_LABELS[status], reference && `Reference ${reference}`],
  ]);
  drawTiles(sheet, settlement);
  drawStanding(sheet, settlement, breakdown);

  const trips = breakdown.trips.flatMap(tripRows);
  const noTrips = { title: 'No trips in this settlement.', isMinor: true };
  drawTable(
    sheet,
    'Trips',
    trips.length > 0 ? [...trips, totalRow('Total for trips', breakdown.trips_total)] : [noTrips],
  );
  for (const { label, groups, subtotal } of breakdown.sections)
    drawTable(sheet, label, [...groups.flatMap(groupRows), totalRow(`Total ${label.toLowerCase()}`, subtotal)]);
  drawTable(sheet, 'Summary', summaryRows(settlement));
  return sheet.finish(
    joined(
      `${status === 'draft' ? 'Draft settlement' : 'Settlement'} ${number}`,
      formatPeriod(settlement),
      driver_name,
    ),
  );
}
