import * as z from 'zod';
import { daysBetween } from '../days.js';
import { SETTLEMENT_STATUSES } from '../settlementStatus.js';
import { day, oneOf, optional, uuid } from './fields.js';
import { PERIOD_ORDER_MESSAGE } from './settlementSchemas.js';

const LONGEST_EXPORT_DAYS = 366;

export const EXPORT_ROWS = { settlement: 'Totals only', line: 'Every line' };

export const periodExportSchema = z
  .object({
    from: day,
    to: day,
    by: oneOf(Object.keys(EXPORT_ROWS)).default('settlement'),
    driver_id: optional(uuid()),
    status: oneOf(SETTLEMENT_STATUSES).optional(),
  })
  .refine(({ from, to }) => to >= from, { path: ['to'], error: PERIOD_ORDER_MESSAGE })
  .refine(({ from, to }) => daysBetween(from, to) < LONGEST_EXPORT_DAYS, {
    path: ['to'],
    error: `An export covers at most ${LONGEST_EXPORT_DAYS} days.`,
  });
