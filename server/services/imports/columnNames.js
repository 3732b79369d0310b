// The usual names of each column, as `headerKey` spells them, best first. Names joined by | are equally good: a file
// with two of them is ambiguous.

const NAMES = {
  date: `transaction date|tran date|trans date|trx date|txn date, transaction date time|transaction datetime,
    purchase date|date of purchase|fuel date|sale date|toll date, exit date|exit date time, date|date time,
    entry date|entry date time, invoice date, posting date|post date|posted date|date posted`,
  amount: `total amount due|amount due|total due|amount billed|billed amount|total billed,
    net cost|net amount|net amt|net total|net sale|invoice total|invoice amount|grand total|total amount|total amt|total cost|total,
    amount|amt|transaction amount|tran amount|trans amount|toll amount|charge amount|debit amount|debit|charge|cost,
    toll|fare|fuel amount|fuel cost|total fuel cost`,
  fees: 'fees, fee, transaction fee, transaction fees, tran fee, fee amount, service fee',
  credit: 'credit, credits, credit amount',
  direction: 'dr cr, cr dr, d c, debit credit, credit debit, debit or credit, debit credit indicator',
  card: `card number, card, comchek card number, fuel card, fuel card number, card id, card last 4, tag plate number,
    tag plate, tag number, tag id, tag, transponder number, transponder id, transponder, transponder plate,
    transponder license plate, device id, device number, license plate, plate number, plate`,
  driver: `driver name, drivers name, driver, driver full name, cardholder, cardholder name, card holder,
    employee name, employee, driver first name, first name, name`,
  last_name: 'driver last name, last name',
  unit: `unit number, unit, unit id, truck number, truck, truck id, tractor number, tractor, vehicle number,
    vehicle id, vehicle, custom vehicle asset id, equipment id`,
  reference: `transaction number, transaction id, tran id, trans id, tran number, reference number, reference, ref number,
    ref, invoice number, invoice, truck stop invoice number, ticket number, receipt number, authorization code`,
  time: 'transaction time, tran time, trans time, exit time, time, entry time',
  product: 'item, product, product description, product name, product type, product code, fuel type, item description',
  description: 'description, transaction description, activity, transaction type, type, category, memo',
  gallons: 'gallons, number of tractor gallons, total gallons, gal, qty, quantity',
  place: `location name, truck stop name, merchant name, merchant, truck stop, site name, vendor, location, agency,
    facility, exit plaza, plaza`,
  city: 'city, truck stop city, merchant city, location city',
  state: 'state, state prov, truck stop state, merchant state, location state, st',
  currency: 'currency, currency code, billing currency, curr',
  status: 'status, transaction status',
  cancelled: 'cancel flag, cancelled, canceled, void, voided',
  advance: 'cash advance amount, cash advance, advance amount, cash amount',
  advance_fee: 'charges for cash advance, cash advance fee, advance fee',
  rebate: 'rebate amount, rebate',
};

export const COLUMN_NAMES = Object.fromEntries(
  Object.entries(NAMES).map(([role, names]) => [role, names.split(/,\s+/).map((equals) => equals.split('|'))]),
);

export const MONEY_ROLES = ['amount', 'fees', 'credit', 'advance', 'advance_fee', 'rebate'];

const ALL_NAMES = new Set(Object.values(COLUMN_NAMES).flat(2));

/** "Card #", "CARD NO." and "CardNumber" are all `card number`; "Amount (USD)" is `amount`. */
export const headerKey = (header) =>
  header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]|\busd\b/g, '')
    .replace(/#|\b(no|num|nbr)\b/g, ' number ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const isUsualName = (header) => ALL_NAMES.has(headerKey(header));
