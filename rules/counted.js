import { formatCount } from './money.js';

/** "1 trip", "1,200 trips". */
export const counted = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
