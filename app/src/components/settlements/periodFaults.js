import { periodSchema } from '#rules/schemas/settlementSchemas';

/** Messages by field, or undefined for a good period. They show as it is typed, since the list below depends on it. */
export function periodFaults(period) {
  const issues = periodSchema.safeParse(period).error?.issues;
  return issues && Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}
