import { RATE_TYPE_LABELS, RATE_TYPES } from '#rules/payTerms';

export const RATE_TYPE_OPTIONS = RATE_TYPES.map((value) => ({ value, label: RATE_TYPE_LABELS[value] }));

export const RATE_LABELS = { flat: 'Flat rate ($)', per_mile: 'Rate per mile ($)', percent: 'Percent of line haul' };
