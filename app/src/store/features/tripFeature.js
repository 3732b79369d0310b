import { Refusal } from '#rules/Refusal';
import { compareCodes } from '#rules/sorting';
import { applyTap, correctTimes, isOpen, undoTap } from '#rules/tracking';

/** What a driver can queue: the rule that shows it at once, and the request that stores it. */
const STOP_CHANGES = {
  'stop.tap': {
    apply: applyTap,
    request: (api, { stop_id, action }, { client_id, at }) =>
      api.post(`/stops/${stop_id}/${action}`, { client_id, at }),
  },
  'stop.undo': {
    apply: undoTap,
    request: (api, { stop_id, action }, { client_id }) => api.post(`/stops/${stop_id}/undo`, { client_id, action }),
  },
  'stop.correct': {
    apply: correctTimes,
    request: (api, { stop_id, arrived_at, departed_at }, { client_id }) =>
      api.patch(`/stops/${stop_id}`, { client_id, arrived_at, departed_at }),
  },
};

function withWaitingChanges(trips, waiting) {
  const shown = { ...trips };
  for (const { kind, payload, created_at } of waiting) {
    if (!STOP_CHANGES[kind] || !shown[payload.trip_id]) continue;
    try {
      shown[payload.trip_id] = STOP_CHANGES[kind].apply(shown[payload.trip_id], payload, created_at);
    } catch (error) {
      // The server will refuse it too, and it will then be listed under "Not sent".
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return shown;
}

const outboxKindOf = ({ request }) => ({
  send: ({ id, payload, created_at }, workspace) =>
    workspace.save('trips', (api) => request(api, payload, { client_id: id, at: created_at })),
});

export const tripFeature = {
  collections: {
    trips: {
      topic: 'trip',
      path: '/trips',
      maxBytes: 1_600_000,
      keepFirst: (left, right) => isOpen(right) - isOpen(left) || compareCodes(right.pickup_at, left.pickup_at),
      overlay: withWaitingChanges,
    },
  },
  outboxKinds: Object.fromEntries(Object.entries(STOP_CHANGES).map(([kind, change]) => [kind, outboxKindOf(change)])),
};
