import { lastCompletePayWeek, payWeekOf } from '#rules/payWeek';
import { useCompany } from '../store/sessionHooks';
import { useToday } from './useNow';

export function usePayWeeks() {
  const { pay_week_starts_on } = useCompany();
  const today = useToday();
  const weekOf = (day) => payWeekOf(day, pay_week_starts_on);
  return { lastWeek: lastCompletePayWeek(today, pay_week_starts_on), thisWeek: weekOf(today), weekOf };
}
