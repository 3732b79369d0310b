import { memo } from 'react';
import { formatCount } from '#rules/money';
import { formatInZone } from '#rules/zones';
import { useNow } from '../../utils/useNow';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Text from '../common/Text';
import DayStrip from './DayStrip';
import PlanStop from './PlanStop';
import VerdictPill from './VerdictPill';

function SetOut({ trip, leaveAt }) {
  const now = useNow();
  const time = formatInZone(leaveAt, trip.stops[0].time_zone);
  const text =
    trip.empty_miles > 0
      ? `Leave by ${time} for the ${formatCount(trip.empty_miles)} empty miles.`
      : `Be at the first stop by ${time}.`;
  const hasPassed = leaveAt < now;
  return (
    <Notice
      tone={hasPassed ? 'amber' : 'blue'}
      icon="clock-outline"
      text={hasPassed ? `${text} That time has passed, so the times below may be too early.` : text}
    />
  );
}

const Estimate = memo(function Estimate({ trip, plan }) {
  const miles = trip.loaded_miles ? '' : ` for about ${formatCount(plan.estimated_miles)} miles`;
  return (
    <>
      {plan.leave_at && <SetOut trip={trip} leaveAt={plan.leave_at} />}
      {plan.stops.map((timing, index) => {
        const stop = trip.stops[index];
        return (
          timing.eta && !stop.departed_at && <PlanStop key={index} stop={stop} timing={timing} isStart={index === 0} />
        );
      })}
      <DayStrip segments={plan.segments} zone={trip.stops[0].time_zone} />
      <Text variant="caption">{`An estimate${miles} within legal hours, not a duty log.`}</Text>
    </>
  );
});

/** When to leave, each arrival and the days between. `plan` may be null while a trip is being typed. */
export default function PlanCard({ trip, plan, children }) {
  return (
    <Card role="group" aria-label="Plan" title="Plan" aside={<VerdictPill verdict={plan?.verdict} />}>
      {plan?.segments.length > 0 ? (
        <Estimate trip={trip} plan={plan} />
      ) : (
        <Text variant="small" color="muted">
          {plan
            ? 'The plan needs the loaded miles, or a known place at every stop.'
            : "Enter the stops and the first one's time to see the plan."}
        </Text>
      )}
      {children}
    </Card>
  );
}
