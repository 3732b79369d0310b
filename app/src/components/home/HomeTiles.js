import { formatCount, formatMoney, sumMoney } from '#rules/money';
import { isDriver, isOffice } from '#rules/roles';
import { isUnassigned } from '#rules/tripSearch';
import { useDrivers } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { usePayWeeks } from '../../utils/usePayWeeks';
import StatTiles from '../common/StatTiles';

function ownWeekTiles(trips, { period_start }) {
  const delivered = trips.filter((trip) => trip.status === 'delivered' && trip.delivered_on >= period_start);
  const miles = delivered.reduce((sum, trip) => sum + trip.loaded_miles + trip.empty_miles, 0);
  const pay = sumMoney(delivered.map((trip) => trip.total_pay));
  return [
    { label: 'Earned this week', value: formatMoney(pay), icon: 'cash' },
    { label: 'Miles this week', value: formatCount(miles), icon: 'road-variant', tone: 'blue' },
  ];
}

function fleetTiles(trips, onSeeTrips) {
  const moving = trips.filter((trip) => trip.status === 'in_progress').length;
  const unassigned = trips.filter(isUnassigned).length;
  return [
    { label: 'On the road', value: formatCount(moving), icon: 'truck-fast', onPress: () => onSeeTrips('in_progress') },
    {
      label: 'Unassigned',
      value: formatCount(unassigned),
      icon: 'account-question',
      tone: unassigned > 0 ? 'amber' : 'grey',
      onPress: () => onSeeTrips('unassigned'),
    },
  ];
}

/** A driver's own pay week, or the state of the fleet for someone who dispatches others. */
export default function HomeTiles({ trips, onSeeTrips }) {
  const member = useMember();
  const { thisWeek } = usePayWeeks();
  const hasOtherDrivers = useDrivers().some(({ id }) => id !== member.id);
  const runsFleet = isOffice(member) && (hasOtherDrivers || !isDriver(member));
  const ownTrips = trips.filter((trip) => trip.driver_id === member.id);

  return <StatTiles isRaised tiles={runsFleet ? fleetTiles(trips, onSeeTrips) : ownWeekTiles(ownTrips, thisWeek)} />;
}
