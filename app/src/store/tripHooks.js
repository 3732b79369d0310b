import { useCallback, useEffect, useMemo, useState } from 'react';
import { indexById } from '#rules/objects';
import { isOpen } from '#rules/tracking';
import { inBoardOrder, tripOutlook } from '#rules/tripProgress';
import { tripFilter } from '#rules/tripSearch';
import { useCollection } from './recordHooks';
import { useServerList } from './serverHooks';
import { useCompany, useIsOffline, useOutbox } from './sessionHooks';

const FIRST_ROWS = 20;
const TRIPS_PER_REQUEST = 100;
const TYPING_PAUSE_MS = 200;

// Shared by all screens, so that opening the board does not plan every open trip again.
const outlooks = new WeakMap();

function outlookAt(trip, company, minute) {
  const known = outlooks.get(trip);
  if (known?.company === company && known.minute === minute) return known.outlook;
  outlooks.set(trip, { company, minute, outlook: tripOutlook(trip, company, minute) });
  return outlooks.get(trip).outlook;
}

/** A function from a trip to its outlook. An unchanged trip gets the same object, so its row is not drawn again. */
export function useOutlooks(minute) {
  const company = useCompany();
  return useCallback((trip) => outlookAt(trip, company, minute), [company, minute]);
}

export const useHasUnsentChanges = (tripId) =>
  useOutbox(({ waiting }) =>
    waiting.some(({ kind, payload }) => kind.startsWith('stop.') && payload.trip_id === tripId),
  );

function useAfterPause(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

/**
 * The trips that match, in board order. The device holds every open trip and the latest finished ones, and live changes
 * land there, so the server is asked only for older trips, and only when the list runs short.
 */
export function useTripBoard(filters, outlookOf) {
  const cached = useCollection('trips');
  const isOffline = useIsOffline();
  const matches = useMemo(() => tripFilter(filters), [filters]);
  const cachedMatches = useMemo(() => cached.filter(matches), [cached, matches]);

  const [reached, setReached] = useState(null);
  const wanted = reached?.filters === filters ? reached.count + 1 : FIRST_ROWS;
  const mayHaveOlder = !filters.unassigned && (!filters.status || !isOpen(filters));
  const needsOlder = mayHaveOlder && cachedMatches.length < wanted;
  const params = useAfterPause(filters);
  const older = useServerList(needsOlder ? '/trips' : null, { params: { ...params, limit: TRIPS_PER_REQUEST } });

  const trips = useMemo(() => {
    const cachedById = indexById(cached);
    const fetched = (older.items ?? []).filter((trip) => !cachedById[trip.id] && !isOpen(trip) && matches(trip));
    return inBoardOrder([...cachedMatches, ...fetched], (trip) => outlookOf(trip).alert);
  }, [cached, cachedMatches, older.items, matches, outlookOf]);

  // A page may hold only trips that are shown already, so one reach for the end may take several.
  const isShort = needsOlder && trips.length < wanted && older.hasNextPage && !older.error;
  useEffect(() => {
    if (isShort) older.loadMore();
  });

  const isWaiting = params !== filters || older.isPending || older.isPlaceholderData || isShort;
  return {
    trips,
    showMore: () => setReached({ filters, count: trips.length }),
    isLoadingOlder: needsOlder && !isOffline && !older.error && isWaiting,
    lacksOlder: needsOlder && (Boolean(older.error) || (isOffline && isWaiting)),
    retry: older.refetch,
  };
}
