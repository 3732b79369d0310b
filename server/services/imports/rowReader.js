import Big from 'big.js';
import { COLUMN_LABELS } from '#rules/imports/importTerms';
import { LIMITS } from '#rules/limits';
import { formatMoney } from '#rules/money';
import { foreignCurrencyIn, readAmount } from './amountCells.js';
import { CANCELLED, CREDIT_MARK, isTopUp, PENDING, TOTAL, YES } from './chargeWords.js';
import { MONEY_ROLES } from './columnNames.js';
import { dayReader, readMinutes } from './dateCells.js';
import { identifierOf, textOf } from './identifiers.js';

const DOLLARS = /^(|-|\$|(USD|US|U\.S\.|dollars?)(\b|\W).*)$/i;
const LABEL_ROLES = ['date', 'card', 'driver', 'unit', 'reference'];
const NO_TEXT = Object.fromEntries(Object.keys(COLUMN_LABELS).map((role) => [role, '']));
const LARGEST_AMOUNT = Big(LIMITS.amount);

const skipped = (reason) => ({ state: 'skipped', reason });
const invalid = (reason) => ({ state: 'invalid', reason });

function whySkipped(row, cells, headers) {
  const { text } = row;
  if (text.date === headers.date && text.amount === headers.amount) return 'The column names again.';
  const isBare = !row.date && LABEL_ROLES.every((role) => !text[role]) && ('card' in headers || 'driver' in headers);
  const saysTotal = row.date
    ? LABEL_ROLES.some((role) => TOTAL.test(text[role])) || (!text.card && TOTAL.test(text.product + text.description))
    : cells.some((cell) => TOTAL.test(textOf(cell)));
  if (saysTotal || (isBare && row.money.amount)) return 'A total row.';
  if (!row.date && !/\d/.test(text.amount + text.credit + text.card)) return 'Not a charge.';
  if (YES.test(text.cancelled) || CANCELLED.test(text.status)) return 'Cancelled.';
  if (PENDING.test(text.status)) return 'Still pending: the amount may change.';
  return isTopUp(`${text.product} ${text.description}`) ? 'A payment or top-up.' : null;
}

function whyInvalid({ text, date, money }, headers) {
  const currency = DOLLARS.test(text.currency) ? foreignCurrencyIn(`${headers.amount} ${text.amount}`) : text.currency;
  if (currency) return `In ${currency}, not US dollars. Enter it by hand at the dollars billed.`;
  if (!date) return text.date ? `"${text.date}" under ${headers.date} is not a date.` : `${headers.date} is blank.`;
  for (const [role, value] of Object.entries(money)) {
    if (value === undefined) return `"${text[role]}" under ${headers[role]} is not an amount.`;
    if (value?.abs().gt(LARGEST_AMOUNT)) return `${headers[role]} is over the limit of ${formatMoney(LIMITS.amount)}.`;
  }
  return money.amount || money.credit || money.fees?.abs().gt(0) ? null : `${headers.amount} is blank.`;
}

/** A separator that was not quoted shifts the cells after it, and a file that was cut off may end inside an amount. */
function whyMisshapen(cells, width, usualLength, amountIndex) {
  if (cells.length > Math.max(width, usualLength) || cells.slice(width).some(textOf))
    return 'This row has more cells than there are columns.';
  return cells.length < usualLength && cells.length <= amountIndex + 1 ? 'This row is cut short.' : null;
}

/** An amount marked CR, after it or in a column for that, is a credit whatever sign the file gives to charges. */
function markedMoney({ text, money }) {
  const isCredit = money.amount && (/CR$/i.test(text.amount) || CREDIT_MARK.test(text.direction));
  return isCredit ? { ...money, amount: null, credit: money.amount.abs().plus(money.credit?.abs() ?? 0) } : money;
}

/** Returns a function that reads one row's cells. A row that is no charge gets a `state` and a `reason`. */
export function rowReader({ columns, rows }, { at, reading }) {
  const readDay = dayReader(reading.date_order);
  const moneyRoles = MONEY_ROLES.filter((role) => role in at && (role !== 'rebate' || reading.pass_on_rebates));
  const usualLength = rows.map(({ cells }) => cells.length).sort((left, right) => left - right)[(rows.length - 1) >> 1];

  return ({ line, cells }) => {
    const text = { ...NO_TEXT };
    const money = {};
    for (const role in at) text[role] = textOf(cells[at[role]]);
    for (const role of moneyRoles) money[role] = readAmount(cells[at[role]], reading.decimal_mark);
    const row = { line, text, money, date: readDay(cells[at.date]) };

    const skipReason = whySkipped(row, cells, reading.columns);
    if (skipReason) return Object.assign(row, skipped(skipReason));
    const fault = whyMisshapen(cells, columns.length, usualLength, at.amount) ?? whyInvalid(row, reading.columns);
    if (fault) return Object.assign(row, invalid(fault));
    return Object.assign(row, {
      money: markedMoney(row),
      card: identifierOf(cells[at.card]),
      unit: identifierOf(cells[at.unit]),
      reference: identifierOf(cells[at.reference]),
      minutes: readMinutes(cells[at.time ?? at.date]),
    });
  };
}
