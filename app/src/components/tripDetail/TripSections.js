import { memo } from 'react';
import TripItems from '../items/TripItems';
import TripPlanCard from '../plan/TripPlanCard';
import TripPayCard from '../tripPay/TripPayCard';
import TripDistancesCard from './TripDistancesCard';
import TripLoadsCard from './TripLoadsCard';
import TripMenu from './TripMenu';

/** Everything on Trip Detail that lies under the stops and documents. */
function TripSections({ trip }) {
  return (
    <>
      <TripPlanCard trip={trip} />
      <TripLoadsCard loads={trip.loads} />
      <TripDistancesCard trip={trip} />
      <TripPayCard trip={trip} />
      <TripItems trip={trip} />
      <TripMenu trip={trip} />
    </>
  );
}

export default memo(TripSections);
