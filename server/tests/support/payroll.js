export const WEEK = { period_start: '2026-11-02', period_end: '2026-11-08' };
export const NEXT_WEEK = { period_start: '2026-11-09', period_end: '2026-11-15' };

export const addItem = (office, driver, kind, amount, fields) =>
  office.post('/items', { driver_id: driver.member.id, kind, amount, date: WEEK.period_start, ...fields });

export const addRecurring = (admin, driver, kind, amount, fields) =>
  admin.post('/recurring-items', {
    driver_id: driver.member.id,
    kind,
    amount,
    every: 'week',
    starts_on: WEEK.period_start,
    ...fields,
  });

export const draftFor = (office, driver, fields) =>
  office.post('/settlements', { driver_id: driver.member.id, ...WEEK, ...fields });

/** Takes a settlement through the named actions in turn, and returns it as the last one left it. */
export async function advance(admin, settlement, ...actions) {
  let latest = settlement;
  for (const action of actions)
    latest = await admin.post(`/settlements/${latest.id}/${action}`, { version: latest.version });
  return latest;
}
