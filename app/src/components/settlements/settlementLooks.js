import { isNegative } from '#rules/money';

export const STATUS_LOOKS = {
  draft: { tone: 'grey', icon: 'pencil-outline' },
  issued: { tone: 'blue', icon: 'send-outline' },
  disputed: { tone: 'red', icon: 'alert-circle-outline' },
  approved: { tone: 'amber', icon: 'thumb-up-outline' },
  paid: { tone: 'green', icon: 'check-circle-outline' },
};

export const netColor = (net) => (isNegative(net) ? 'red' : 'action');
export const lineColor = (amount) => (isNegative(amount) ? 'red' : 'ink');
