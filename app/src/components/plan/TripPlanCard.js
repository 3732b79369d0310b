import { useMemo } from 'react';
import { planTrip } from '#rules/plan';
import { isOpen } from '#rules/tracking';
import { useCompany } from '../../store/sessionHooks';
import { useNow } from '../../utils/useNow';
import PlanCard from './PlanCard';

/** A stored trip's plan, kept up with the clock. A trip that is over has none. */
export default function TripPlanCard({ trip }) {
  const company = useCompany();
  const now = useNow();
  const plan = useMemo(() => planTrip(trip, company, now), [trip, company, now]);
  return isOpen(trip) && <PlanCard trip={trip} plan={plan} />;
}
