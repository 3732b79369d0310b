import { STOP_ICONS } from '../trips/tripLooks';

export const STOP_LOOKS = {
  pickup: { icon: STOP_ICONS.pickup, tone: 'green' },
  delivery: { icon: STOP_ICONS.delivery, tone: 'red' },
  fuel: { icon: STOP_ICONS.fuel, tone: 'blue' },
  other: { icon: STOP_ICONS.other, tone: 'grey' },
};

export const VERDICT_TONES = { on_time: 'green', tight: 'amber', late: 'red' };

/** Segments differ in height as well as colour, so that the strip reads without colour vision. */
export const SEGMENT_LOOKS = {
  drive: { label: 'Driving', bar: 'h-6 bg-brand' },
  dock: { label: 'At a stop', bar: 'h-4 bg-steel' },
  break: { label: 'Break', bar: 'h-6 bg-amber' },
  wait: { label: 'Waiting', bar: 'h-1 bg-steel' },
  rest: { label: 'Rest', bar: 'h-2 bg-hint' },
  restart: { label: '34-hour restart', bar: 'h-2 bg-ink' },
};
