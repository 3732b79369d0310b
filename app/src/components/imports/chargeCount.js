import { formatCount } from '#rules/money';

export const chargeCount = (count) => `${formatCount(count)} ${count === 1 ? 'charge' : 'charges'}`;
