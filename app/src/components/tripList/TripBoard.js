import { memo, useEffect, useRef } from 'react';
import { useHasSynced } from '../../store/sessionHooks';
import { useOutlooks, useTripBoard } from '../../store/tripHooks';
import { useNow } from '../../utils/useNow';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import Notice from '../common/Notice';
import Pending from '../common/Pending';
import NoTrips from '../trips/NoTrips';
import TripCard from '../trips/TripCard';
import { useOpenTrip } from '../trips/useOpenTrip';

function BoardEnd({ board: { trips, isLoadingOlder, lacksOlder, retry }, isFiltered }) {
  const hasSynced = useHasSynced();
  if (trips.length === 0 && (!hasSynced || !isFiltered)) return <NoTrips />;
  if (isLoadingOlder) return <Pending />;
  if (lacksOlder) {
    const text = `${trips.length > 0 ? 'These are the trips' : 'No match among the trips'} saved here. Older ones need a connection.`;
    return <Notice tone="amber" icon="cloud-off-outline" text={text} action={{ title: 'Retry', onPress: retry }} />;
  }
  if (trips.length > 0) return null;
  return <BlankSlate icon="magnify" title="No trips match" hint="Try another status, fewer words or wider dates." />;
}

function TripBoard({ filters }) {
  const outlookOf = useOutlooks(useNow());
  const board = useTripBoard(filters, outlookOf);
  const openTrip = useOpenTrip();
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);
  return (
    <List
      ref={list}
      data={board.trips}
      renderItem={({ item }) => <TripCard trip={item} outlook={outlookOf(item)} onOpen={openTrip} />}
      initialNumToRender={3}
      onEndReached={board.showMore}
      ListFooterComponent={<BoardEnd board={board} isFiltered={Object.keys(filters).length > 0} />}
    />
  );
}

export default memo(TripBoard);
