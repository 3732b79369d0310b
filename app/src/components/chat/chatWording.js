import { format } from 'date-fns/format';
import { daysBetween, dayOf, formatDay } from '#rules/days';
import { PDF } from '#rules/files';

export const WHO_CAN_READ = 'Dispatchers and admins can read company chats.';

export const clockTime = (instant) => format(instant, 'HH:mm');

export function dayLabel(instant, today) {
  const day = dayOf(instant);
  const pattern = day.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : undefined;
  return ['Today', 'Yesterday'][daysBetween(day, today)] ?? formatDay(day, pattern);
}

export const attachmentLabel = ({ attachment_mime }) => (attachment_mime === PDF ? 'Document' : 'Photo');

export const messageSummary = (message) => message.body ?? attachmentLabel(message);
