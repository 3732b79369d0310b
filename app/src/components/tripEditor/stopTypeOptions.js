import { STOP_LABELS, STOP_TYPES } from '#rules/stops';
import { STOP_LOOKS } from '../plan/planLooks';

export const STOP_TYPE_OPTIONS = STOP_TYPES.map((value) => ({
  value,
  label: STOP_LABELS[value],
  icon: STOP_LOOKS[value].icon,
}));
