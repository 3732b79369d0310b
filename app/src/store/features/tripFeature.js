import { applyTap, isOpen } from '#rules/tracking';

function withWaitingTaps(trips, waiting) {
  const shown = { ...trips };
  for (const { kind, payload, created_at } of waiting) {
    if (kind !== 'stop.tap' || !shown[payload.trip_id]) continue;
    try {
      shown[payload.trip_id] = applyTap(shown[payload.trip_id], payload, created_at);
    } catch {
      // The server will refuse this tap too, and it will then be listed under "Not sent".
    }
  }
  return shown;
}

export const tripFeature = {
  collections: {
    trips: {
      topic: 'trip',
      path: '/trips',
      maxBytes: 1_600_000,
      keepFirst: (left, right) => isOpen(right) - isOpen(left) || right.pickup_at.localeCompare(left.pickup_at),
      overlay: withWaitingTaps,
    },
  },
  outboxKinds: {
    'stop.tap': {
      send: ({ id, payload: { stop_id, action }, created_at }, workspace) =>
        workspace.save('trips', (api) => api.post(`/stops/${stop_id}/${action}`, { client_id: id, at: created_at })),
    },
  },
};
