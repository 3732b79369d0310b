import { createHash } from 'node:crypto';
import { COLUMN_LABELS, DATE_ORDERS, DECIMAL_MARKS, NEEDED_COLUMNS } from '#rules/imports/importTerms';
import { invalidFields } from '#rules/Refusal';
import { surveyAmounts } from './amountCells.js';
import { COLUMN_NAMES, headerKey, MONEY_ROLES } from './columnNames.js';
import { surveyDates } from './dateCells.js';

const INCLUDES_FEES = /\b(total|due|billed)\b/;
const TOLL_WORDS = /\b(tag|transponder|plaza|toll|lane)\b/;
const FUEL_WORDS = /\b(fuel|gallons?|gal|odometer|card|truck stop|diesel)\b/;

/** The same for every export of one report, whatever the order or case of its columns. */
export function layoutKey(columns) {
  const names = columns.map(({ name }) => headerKey(name)).filter(Boolean);
  return createHash('sha256').update(names.sort().join()).digest('base64url');
}

function answeredIndex(columns, role, header) {
  const exact = columns.findIndex(({ label }) => label === header);
  const index = exact >= 0 ? exact : columns.findIndex(({ label }) => label && headerKey(label) === headerKey(header));
  if (index < 0) throw invalidFields({ [`columns.${role}`]: `This file has no column named "${header}".` });
  return index;
}

function columnQuestion(role, candidates, columns) {
  const subject = COLUMN_LABELS[role].toLowerCase();
  const rivals = candidates.map((index) => `"${columns[index].label}"`).join(' and ');
  const finding = rivals ? `${rivals} could each be the ${subject}.` : `No column was recognised as the ${subject}.`;
  return { field: `columns.${role}`, message: `${finding} Choose its column.` };
}

/** Each role's column index: as answered (null means none), else by its usual names. */
function findColumns(columns, answers, questions) {
  const at = {};
  for (const [role, header] of Object.entries(answers)) if (header) at[role] = answeredIndex(columns, role, header);
  const keys = columns.map(({ name }, index) => (Object.values(at).includes(index) ? null : headerKey(name)));

  for (const [role, ranks] of Object.entries(COLUMN_NAMES)) {
    const isNeeded = NEEDED_COLUMNS.includes(role);
    if (role in at || (answers[role] === null && !isNeeded)) continue;
    if (role === 'fees' && INCLUDES_FEES.test(headerKey(columns[at.amount]?.name ?? ''))) continue;
    const best = ranks.find((names) => names.some((name) => keys.includes(name))) ?? [];
    const candidates = keys.flatMap((key, index) => (best.includes(key) ? [index] : []));
    if (isNeeded && candidates.length !== 1) questions.push(columnQuestion(role, candidates, columns));
    else if (candidates.length > 0) at[role] = candidates[0];
  }
  return at;
}

/** Only one column of fees is added to the amount. */
function feeNotices(columns, at) {
  const isOtherFee = ({ name }, index) =>
    COLUMN_NAMES.fees.flat().includes(headerKey(name)) && !Object.values(at).includes(index);
  const others = 'fees' in at ? columns.filter(isOtherFee) : [];
  return others.map(({ label }) => ({
    message: `"${columns[at.fees].label}" was added as fees, and "${label}" was not.`,
  }));
}

function usualKind(columns) {
  const names = columns.map(({ name }) => headerKey(name)).join();
  if (TOLL_WORDS.test(names) && !/\b(gallons?|odometer)\b/.test(names)) return 'toll';
  return FUEL_WORDS.test(names) ? 'fuel' : 'other';
}

/** What the file shows beats any answer. With neither, a US-looking file is read month first, and says so. */
function chooseDateOrder(cells, answer, looksForeign, { questions, notices }) {
  const { shown, isMixed, isYearUnclear, doubtful } = surveyDates(cells);
  if (shown || !(doubtful || isMixed)) return shown;
  const finding = isMixed
    ? 'Some dates have the day first and some the month.'
    : `Day and ${isYearUnclear ? 'year' : 'month'} cannot be told apart in ${doubtful}.`;
  const order =
    answer ?? (isMixed || isYearUnclear || looksForeign || doubtful.includes('.') ? undefined : 'month_first');
  if (order) notices.push({ field: 'date_order', message: `${finding} Read as: ${DATE_ORDERS[order].toLowerCase()}.` });
  else questions.push({ field: 'date_order', message: `${finding} Say which comes first.` });
  return order;
}

function chooseDecimalMark(cells, answer, { questions, notices }) {
  const { shown, doubtful } = surveyAmounts(cells);
  if (shown || !doubtful) return shown;
  const finding = `The decimal mark cannot be told from ${doubtful}.`;
  if (answer)
    notices.push({ field: 'decimal_mark', message: `${finding} Read as: ${DECIMAL_MARKS[answer].toLowerCase()}.` });
  else questions.push({ field: 'decimal_mark', message: `${finding} Say whether it is a point or a comma.` });
  return answer;
}

/** How to read a table, given the office's answers. It cannot be read while there are `questions`. */
export function recogniseLayout({ columns, rows, delimiter, sheet, unreadSheets }, answers) {
  const remarks = { questions: [], notices: [] };
  const at = findColumns(columns, answers.columns, remarks.questions);
  const cellsOf = (role) => (role in at ? rows.map(({ cells }) => cells[at[role]]) : []);
  const decimal_mark = chooseDecimalMark(MONEY_ROLES.flatMap(cellsOf), answers.decimal_mark, remarks);
  const looksForeign = decimal_mark === 'comma' || delimiter === ';';
  const date_order = chooseDateOrder(cellsOf('date'), answers.date_order, looksForeign, remarks);
  remarks.notices.push(...feeNotices(columns, at));
  if (unreadSheets.length > 0)
    remarks.notices.push({ message: `Only the sheet "${sheet}" was read, not "${unreadSheets.join('" or "')}".` });

  const reading = {
    columns: Object.fromEntries(Object.entries(at).map(([role, index]) => [role, columns[index].label])),
    date_order,
    decimal_mark,
    usual_kind: answers.usual_kind ?? usualKind(columns),
    pass_on_rebates: answers.pass_on_rebates ?? false,
  };
  return { at, reading, ...remarks };
}
