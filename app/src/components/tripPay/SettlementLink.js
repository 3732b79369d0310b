import { useNavigation } from '@react-navigation/native';
import { isOffice } from '#rules/roles';
import { useCachedRecord } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import Button from '../common/Button';

/** From a trip to the settlement that pays it, or for the office to a new one for the week of its delivery. */
export default function SettlementLink({ trip: { status, settlement_id, driver_id, delivered_on } }) {
  const { navigate } = useNavigation();
  const inOffice = isOffice(useMember());
  // A draft is hidden from its driver, so they get a link only to a settlement that they hold.
  const isHeld = Boolean(useCachedRecord('settlements', settlement_id));
  const link = (title, screen, params) => (
    <Button variant="secondary" icon="wallet-outline" title={title} onPress={() => navigate(screen, params)} />
  );
  if (settlement_id) return (inOffice || isHeld) && link('Open settlement', 'SettlementDetail', { id: settlement_id });
  if (!inOffice || status !== 'delivered') return null;
  return link('Build a settlement', 'SettlementEditor', { driverId: driver_id, day: delivered_on });
}
