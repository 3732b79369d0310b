export const IMPORT_KINDS = ['fuel', 'advance', 'toll', 'other'];

export const NEEDED_COLUMNS = ['date', 'amount'];

/** What a column of a provider's file can hold. */
export const COLUMN_LABELS = {
  date: 'Date',
  amount: 'Amount billed',
  fees: 'Fees on top of the amount',
  credit: 'Credits',
  direction: 'Debit or credit mark',
  card: 'Card or tag',
  driver: 'Driver name',
  last_name: 'Driver last name',
  unit: 'Truck unit',
  reference: 'Invoice or reference',
  time: 'Time',
  product: 'Product',
  description: 'Description',
  gallons: 'Gallons',
  place: 'Location',
  city: 'City',
  state: 'State',
  currency: 'Currency',
  status: 'Status',
  cancelled: 'Cancel flag',
  advance: 'Cash advance within the amount',
  advance_fee: 'Advance fee within the amount',
  rebate: 'Rebate',
};

export const DATE_ORDERS = {
  month_first: 'Month first (12/31)',
  day_first: 'Day first (31/12)',
  year_first: 'Year first (26-12-31)',
};
export const DECIMAL_MARKS = { point: 'Point (1,234.50)', comma: 'Comma (1.234,50)' };
