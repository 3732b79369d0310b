import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, formatDay, shiftDay } from './days.js';
import {
  absoluteMoney,
  compareMoney,
  formatMoney,
  isNegative,
  isPositive,
  negateMoney,
  subtractMoney,
  sumMoney,
} from './money.js';

export const FREQUENCY_LABELS = { week: 'Weekly', month: 'Monthly' };

// Counted from the start each time, so that the 31st comes back after a short month.
const dueDate = ({ every, starts_on }, index) =>
  every === 'week' ? shiftDay(starts_on, 7 * index) : dayOf(addMonths(parseISO(starts_on), index));

/** The `{ date, amount }` that a rule yields next, or null once it has ended or reached its cap. */
export function nextInstallment(rule) {
  const date = dueDate(rule, rule.yielded_count);
  if (rule.ends_on && date > rule.ends_on) return null;
  const room = rule.cap && subtractMoney(rule.cap, rule.yielded_total);
  if (!room || compareMoney(room, absoluteMoney(rule.amount)) >= 0) return { date, amount: rule.amount };
  return isPositive(room) ? { date, amount: isNegative(rule.amount) ? negateMoney(room) : room } : null;
}

/** The installments that fall due up to a day and have not been yielded, and the rule once they have. */
export function dueInstallments(rule, until) {
  const installments = [];
  let after = rule;
  for (let next = nextInstallment(after); next && next.date <= until; next = nextInstallment(after)) {
    installments.push(next);
    const yielded_total = sumMoney([after.yielded_total, absoluteMoney(next.amount)]);
    after = { ...after, yielded_count: after.yielded_count + 1, yielded_total };
  }
  return { installments, rule: after };
}

/** "Weekly · next to settle Nov 9 · $400.00 of $500.00". */
export function describeRecurring(rule) {
  const next = nextInstallment(rule);
  const progress = rule.cap ? [`${formatMoney(rule.yielded_total)} of ${formatMoney(rule.cap)}`] : [];
  return [
    FREQUENCY_LABELS[rule.every],
    next ? `next to settle ${formatDay(next.date, 'MMM d')}` : 'ended',
    ...progress,
  ].join(' · ');
}
