import { useMemo } from 'react';
import { View } from 'react-native';
import { settlementBreakdown } from '#rules/settlementBreakdown';
import { latestChanges } from '#rules/settlementChanges';
import { tw } from '../../../styles/theme';
import { useIsWide } from '../../../utils/useIsWide';
import AfterPaint from '../../common/AfterPaint';
import StatementActions from '../../statements/StatementActions';
import FlagNotice from '../FlagNotice';
import DisputeCard from './DisputeCard';
import HistoryCard from './HistoryCard';
import ItemsCard from './ItemsCard';
import NetCard from './NetCard';
import PayBarsCard from './PayBarsCard';
import RevisionCard from './RevisionCard';
import StandingCard from './StandingCard';
import TripsCard from './TripsCard';

export default function SettlementBody({ settlement }) {
  const isWide = useIsWide();
  const { status, history, flags, disputed_line_ids } = settlement;
  const breakdown = useMemo(() => settlementBreakdown(settlement), [settlement]);
  const revised = status === 'issued' && latestChanges(settlement);

  function markOf(id) {
    if (disputed_line_ids.includes(id)) return { text: 'Disputed line', tone: 'red' };
    const change = revised && revised.changes.find((each) => each.id === id);
    return change ? { text: change.before ? 'Changed' : 'New', tone: 'blue' } : undefined;
  }

  const bars = <PayBarsCard settlement={settlement} style={isWide && tw`flex-1`} />;
  return (
    <>
      <View style={tw`flex-row gap-3`}>
        <NetCard settlement={settlement} style={tw`flex-1`} />
        {isWide && bars}
      </View>
      <DisputeCard settlement={settlement} />
      {revised && <RevisionCard revised={revised} history={history} />}
      <FlagNotice flags={flags.filter(({ trip_id }) => trip_id)} />
      {!isWide && bars}
      <AfterPaint>
        <TripsCard breakdown={breakdown} markOf={markOf} />
        {breakdown.sections.map((section) => (
          <ItemsCard key={section.key} section={section} trips={settlement.trips} markOf={markOf} />
        ))}
        <StandingCard settlement={settlement} breakdown={breakdown} />
        <StatementActions settlement={settlement} />
        <HistoryCard history={history} />
      </AfterPaint>
    </>
  );
}
