import { counted } from '#rules/counted';

export const chargeCount = (count) => counted(count, 'charge');
