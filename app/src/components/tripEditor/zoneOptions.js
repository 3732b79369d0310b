import { US_ZONES } from '#rules/zones';

export const ZONE_OPTIONS = US_ZONES.map(({ zone, label }) => ({ value: zone, label }));

export const zoneName = (zone) => ZONE_OPTIONS.find(({ value }) => value === zone)?.label ?? zone;
