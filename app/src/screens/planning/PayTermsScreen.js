import PendingScreen from '../../components/common/PendingScreen';
import PayTermsForm from '../../components/tripPay/PayTermsForm';
import { useCachedRecord } from '../../store/recordHooks';
import { useHasSynced } from '../../store/sessionHooks';

export default function PayTermsScreen({ route }) {
  const driver = useCachedRecord('members', route.params.id);
  const error = useHasSynced() ? { status: 404 } : undefined;
  return driver ? <PayTermsForm key={driver.id} driver={driver} /> : <PendingScreen title="Pay terms" error={error} />;
}
