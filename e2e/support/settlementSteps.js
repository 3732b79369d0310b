import { button, confirm, expect, field } from './fixtures.js';

export const tickBox = (page, name) => page.getByRole('checkbox', { name });

/** Waits for a settlement's own screen to show this status in its band. */
export const expectStatus = (page, status) =>
  expect(page.getByRole('group', { name: 'Net pay' }).getByTestId('settlement-status')).toHaveText(status);

export async function setPeriod(page, { period_start, period_end }) {
  await field(page, 'From').fill(period_start);
  await field(page, 'To').fill(period_end);
}

/** Types a line into an open Settlement Editor. `kind` is its label, and decides whether it is deducted. */
export async function addLine(page, kind, amount, memo = '') {
  await button(page, 'Add a line').click();
  if (kind !== 'Fuel') {
    await button(page, /^Kind:/).click();
    await page.getByRole('radio', { name: kind, exact: true }).click();
  }
  await field(page, 'Amount').fill(amount);
  await field(page, 'Memo (optional)').fill(memo);
  await button(page, 'Add line').click();
  await field(page, 'Amount').waitFor({ state: 'hidden' });
}

/** The figures at the foot of the editor. */
export async function expectLiveTotals(page, totals) {
  for (const [label, amount] of Object.entries(totals)) {
    await expect(page.getByRole('group', { name: `${label} ${amount}`, exact: true })).toBeVisible();
  }
}

/** The figures of a saved settlement: its two bars and its net. */
export async function expectTotals(page, { Net, ...bars }) {
  for (const [label, amount] of Object.entries(bars)) {
    await expect(page.getByRole('img', { name: `${label} ${amount}`, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('group', { name: 'Net pay' })).toContainText(`Net pay${Net}`);
}

export async function takeStep(page, verb, buttonName = verb) {
  await button(page, buttonName).click();
  await confirm(page, verb);
}
