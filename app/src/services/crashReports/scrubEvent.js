import { pick } from '#rules/objects';

// A report is rebuilt from the fields listed here, so whatever else the SDK collects, now or after an upgrade, stays out.
const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const FRAME_FIELDS = ['function', 'module', 'lineno', 'colno', 'in_app', 'platform'];

// A line of an error's message that starts with "at" is read as a frame, but has no place in the code.
const isInCode = ({ colno }) => colno !== undefined;

const scrubFrame = (frame) => ({ ...pick(frame, FRAME_FIELDS), filename: frame.filename?.replace(/[?#].*/s, '') });

/** An error's message is left out: engines and libraries quote their input in it, which may be anything a user typed. */
const scrubException = ({ type, mechanism = {}, stacktrace }) => ({
  type,
  mechanism: { type: 'generic', ...pick(mechanism, ['type', 'handled']) },
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.filter(isInCode).map(scrubFrame) },
});

/** What is sent of a crash: its kind, where in the code it happened, the app's and system's versions, and the user's id. */
export function scrubEvent(event) {
  if (!event.exception?.values) return null;
  return {
    ...pick(event, EVENT_FIELDS),
    user: pick(event.user ?? {}, ['id']),
    contexts: { os: pick(event.contexts?.os ?? {}, ['name', 'version']) },
    exception: { values: event.exception.values.map(scrubException) },
  };
}
