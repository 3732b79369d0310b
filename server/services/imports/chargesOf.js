import Big from 'big.js';
import { lineHolder } from '#rules/imports/importChoices';
import { roundMoney } from '#rules/money';
import { MINUTE_MS } from '#rules/zones';
import { CANCELLED_TYPE, kindOf, MONEY_BACK, PAYMENT, REFUND } from './chargeWords.js';
import { nameKey } from './identifiers.js';

const ZERO = Big(0);
const MEMO_CHARACTERS = 200;

const wordsOf = ({ text }) => `${text.product} ${text.description}`;
const hasHolder = ({ card, unit, text }) => card !== '' || unit !== '' || /\p{L}/u.test(text.driver);
const signOf = (value) => (value ? value.cmp(ZERO) : 0);
const joined = (parts, separator) => parts.filter((part) => part && part !== '-').join(separator);

/** The sign of a charge: that of most rows, and of the larger sum in a tie. A refund is evidence for the other sign. */
function chargeSign(rows) {
  const telling = rows.filter((row) => row.money.amount && !PAYMENT.test(wordsOf(row)));
  const votes = (telling.length > 0 ? telling : rows.filter((row) => row.money.amount)).map((row) =>
    REFUND.test(wordsOf(row)) ? row.money.amount.neg() : row.money.amount,
  );
  const majority = Math.sign(votes.reduce((count, vote) => count + signOf(vote), 0));
  return majority || signOf(votes.reduce((sum, vote) => sum.plus(vote), ZERO)) || 1;
}

/** What a row bills, positive for a charge. Fees count as written where charges are positive, and always cost otherwise. */
function billedBy({ money: { amount, fees, credit } }, sign) {
  const base = (amount ?? ZERO).times(sign).minus(credit?.abs() ?? ZERO);
  if (!fees) return base;
  return base.plus(sign > 0 || base.lt(ZERO) ? fees.times(sign) : fees.abs());
}

/** One bill can hold fuel and a cash advance. The parts add up to it exactly; a rebate comes on top. */
function partsOf(row, billed, usualKind) {
  const { advance, advance_fee, rebate } = row.money;
  const kind = kindOf(row.text, usualKind);
  const asBilled = (value) => (value ?? ZERO).abs().times(signOf(billed));
  const cash = asBilled(advance).plus(asBilled(advance_fee)).round(2);
  if (cash.abs().gt(billed.abs())) return null;
  return [
    {
      kind,
      billed: billed.minus(cash),
      title: joined([row.text.product || row.text.description, gallonsOf(row, kind)], ' '),
    },
    { kind: 'advance', billed: cash, title: 'Cash advance' },
    { kind, billed: asBilled(rebate).round(2).neg(), title: 'Rebate' },
  ].filter((part) => !part.billed.eq(ZERO));
}

function gallonsOf({ text }, kind) {
  return kind === 'fuel' && /^[\d.,]*[1-9][\d.,]*$/.test(text.gallons) ? `${text.gallons} gal` : '';
}

const clockTime = (minutes) => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

/** With no reference, the time is what tells two tolls at one bridge apart. */
function memoOf({ text, minutes }, title) {
  const place = joined([text.place, text.city, text.state], ', ');
  const memo = joined([title, place, text.reference ? `#${text.reference}` : minutes && clockTime(minutes)], ' · ');
  return memo.slice(0, MEMO_CHARACTERS).toWellFormed() || null;
}

/** Who the file says it was. `holder` is what an assignment is remembered by. Only a card's last digits are shown. */
function identityOf({ line, text, card, unit }, nameKeys) {
  const name = joined([text.driver, text.last_name], ' ');
  if (!nameKeys.has(name)) nameKeys.set(name, nameKey(name));
  const key = nameKeys.get(name);
  const holder = (card && `card:${card}`) || (key && `name:${key}`) || (unit && `unit:${unit}`) || lineHolder(line);
  const shownCard = card && (card.length > 12 ? `…${card.slice(-5)}` : text.card);
  const label = joined([shownCard, name, unit && `Unit ${text.unit}`], ' · ') || `Row ${line}`;
  return { holder, label, card, name: key, unit };
}

/** Turns read rows into entries signed as items: one for each part of a charge, and one for each row that is none. */
export function chargesOf(rows, usualKind) {
  const readable = rows.filter((row) => !row.state);
  const namesHolders = readable.some(hasHolder);
  const sign = chargeSign(namesHolders ? readable.filter(hasHolder) : readable);
  // Money that comes in on no card or tag went to the account, whatever the provider calls it.
  const isPayment = (row) =>
    !REFUND.test(wordsOf(row)) && (PAYMENT.test(wordsOf(row)) || (namesHolders && !hasHolder(row)));
  const nameKeys = new Map();

  return rows.flatMap((row) => {
    const { line, date } = row;
    const setAside = (state, reason) => ({ line, date, state, reason, memo: memoOf(row, wordsOf(row).trim()) });
    if (row.state) return setAside(row.state, row.reason);
    const billed = billedBy(row, sign).round(2);
    if (billed.eq(ZERO)) return setAside('skipped', 'Nothing was billed.');
    if (billed.lt(ZERO) && isPayment(row)) return setAside('skipped', 'A payment or top-up.');
    // With a credit's sign, a void takes back a row that was charged.
    if (billed.gt(ZERO) && CANCELLED_TYPE.test(row.text.description)) return setAside('skipped', 'Cancelled.');
    if (billed.gt(ZERO) && [wordsOf(row), row.text.status].some((words) => MONEY_BACK.test(words)))
      return setAside('invalid', 'Called a refund, but signed like the charges. Enter it by hand.');
    const parts = partsOf(row, billed, usualKind);
    if (!parts) return setAside('invalid', 'The cash advance is more than the amount billed.');

    const identity = identityOf(row, nameKeys);
    const who = row.card === null ? null : identity.holder.replace(/^line:.*/, '');
    return parts.map(({ kind, billed: part, title }) => ({
      line,
      date,
      kind,
      amount: roundMoney(part.neg()),
      memo: memoOf(row, title),
      ...identity,
      traits: [who, row.reference, row.reference ? null : row.minutes],
    }));
  });
}
