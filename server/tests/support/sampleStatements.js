import { shiftDay } from '#rules/days';
import { deliveredTrip, hire, ownerOperator } from './fleet.js';
import { advance, draftFor, WEEK } from './payroll.js';

const line = (kind, amount, memo, date) => ({ kind, amount, memo, date });

const USUAL_LINES = [
  line('fuel', '-342.54', 'ULSD 97.9 gal · MESA TRUCK CENTER, GALLUP, NM · #63052'),
  line('fuel', '-377.21', '=HYPERLINK("x","Сдача")'),
  line('insurance', '-23.10', '-2+3, "quoted" <b>\nsecond line'),
  line('escrow', '-50.00'),
  line('bonus', '75.00', '@Safety bonus'),
  line('reimbursement', '5.45', 'W'.repeat(200)),
];

/** An empty draft, a usual paid week, and an issued settlement of 200 lines with a negative net. */
export async function sampleStatements(url) {
  const admin = await ownerOperator(url, { name: "O'Brien & Łukasz Hauling" });
  await admin.patch('/company', { dot_number: '1234567', mc_number: 'MC-765432' });
  const driver = await hire(admin, 'driver', 'Minh Nguyễn');
  const empty = await draftFor(admin, await hire(admin, 'driver', '=1+1 <b>Lee</b>'));

  const perMile = { rate_type: 'per_mile', rate: '0.76', loaded_miles: 473, empty_miles: 32 };
  await deliveredTrip(admin, driver, { ...perMile, surcharge_rate: '0.15', empty_rate: '0.14' });
  await deliveredTrip(admin, driver, {
    reference: 'L-1002',
    day: '2026-11-04',
    rate_type: 'percent',
    rate: 25,
    line_haul: 2400,
  });
  await deliveredTrip(admin, driver, { reference: '+L-1003', day: '2026-11-06', line_haul: '7777.77' });
  const usual = await advance(admin, await draftFor(admin, driver, { items: USUAL_LINES }), 'issue', 'approve', 'pay');

  const tolls = Array.from({ length: 200 }, (_, index) =>
    line(
      index % 4 ? 'toll' : 'fuel',
      `-${index + 1}.07`,
      `Plaza ${index + 1} · NJTP`,
      shiftDay(WEEK.period_start, index % 7),
    ),
  );
  const long = await advance(
    admin,
    await draftFor(admin, await hire(admin, 'driver', 'Иван Петров'), { items: tolls }),
    'issue',
  );
  return { admin, driver, empty, usual, long };
}
