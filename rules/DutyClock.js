import { MINUTE_MS } from './zones.js';

const HOUR_MS = 60 * MINUTE_MS;

/** Hours of service, 49 CFR 395.3: the four clocks of a logging device, as they stand after a full restart. */
export const FRESH_HOURS = { until_break: 8, drive: 11, shift: 14, cycle: 70 };

const BREAK_MS = 30 * MINUTE_MS;
const REST_MS = 10 * HOUR_MS;
const RESTART_MS = 34 * HOUR_MS;

const toMs = (hours) => Math.round(hours * 60) * MINUTE_MS;

/** A driver's legal hours as time passes. Times and lengths are in milliseconds; `log` keeps what was done. */
export class DutyClock {
  log = [];
  #left = {};
  #isShiftOpen;
  #notDrivingFor = 0;
  #offDutyFor = 0;

  constructor(time, hoursLeft) {
    this.time = time;
    for (const [clock, fresh] of Object.entries(FRESH_HOURS)) this.#left[clock] = toMs(hoursLeft?.[clock] ?? fresh);
    // Unless told otherwise, assume that the hours already driven had no break in them.
    const driven = toMs(FRESH_HOURS.drive) - this.#left.drive;
    if (typeof hoursLeft?.until_break !== 'number') {
      this.#left.until_break = Math.max(0, this.#left.until_break - driven);
    }
    this.#isShiftOpen = driven > 0 || this.#left.shift < toMs(FRESH_HOURS.shift);
  }

  /** Drives, stopping whenever the law requires. What does not fit before `deadline` is dropped. */
  drive(length, deadline = Infinity) {
    let remaining = length;
    while (remaining > 0 && this.time < deadline) {
      const [kind, needed] = this.#nextStep(remaining);
      const step = Math.min(needed, deadline - this.time);
      this.#spend(kind, step);
      if (kind === 'drive') remaining -= step;
    }
  }

  workUntil(time) {
    this.#spend('dock', time - this.time);
  }

  waitUntil(time) {
    this.#spend(time - this.time >= REST_MS ? 'rest' : 'wait', time - this.time);
  }

  /** Time that nobody planned: on duty, unless it was long enough to have been a rest. */
  holdUntil(time) {
    this.#spend(time - this.time >= REST_MS ? 'rest' : 'dock', time - this.time);
  }

  #nextStep(remaining) {
    const { until_break, drive, shift, cycle } = this.#left;
    const breakLength = until_break > 0 ? 0 : BREAK_MS - this.#notDrivingFor;
    if (cycle <= 0) return ['restart', RESTART_MS - this.#offDutyFor];
    if (drive <= 0 || shift <= breakLength) return ['rest', REST_MS - this.#offDutyFor];
    if (breakLength > 0) return ['break', breakLength];
    return ['drive', Math.min(remaining, until_break, drive, shift, cycle)];
  }

  #spend(kind, length) {
    if (length <= 0) return;
    const isOnDuty = kind === 'drive' || kind === 'dock';
    this.#isShiftOpen ||= isOnDuty;
    this.#notDrivingFor = kind === 'drive' ? 0 : this.#notDrivingFor + length;
    this.#offDutyFor = isOnDuty ? 0 : this.#offDutyFor + length;

    if (this.#isShiftOpen) this.#left.shift -= length;
    if (isOnDuty) this.#left.cycle -= length;
    if (kind === 'drive') {
      this.#left.drive -= length;
      this.#left.until_break -= length;
    }

    if (this.#notDrivingFor >= BREAK_MS) this.#refresh('until_break');
    if (this.#offDutyFor >= RESTART_MS) this.#refresh('cycle');
    if (this.#offDutyFor >= REST_MS) {
      this.#refresh('drive', 'shift');
      this.#isShiftOpen = false;
    }

    const last = this.log.at(-1);
    if (last?.kind === kind) last.end += length;
    else this.log.push({ kind, start: this.time, end: this.time + length });
    this.time += length;
  }

  #refresh(...clocks) {
    for (const clock of clocks) this.#left[clock] = toMs(FRESH_HOURS[clock]);
  }
}
