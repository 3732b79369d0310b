import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import PayTermsForm from '../../components/tripPay/PayTermsForm';
import { useCachedRecord } from '../../store/recordHooks';
import { useHasSynced } from '../../store/sessionHooks';

export default function PayTermsScreen({ route }) {
  const driver = useCachedRecord('members', route.params.id);
  const hasSynced = useHasSynced();
  if (driver) return <PayTermsForm driver={driver} />;
  return (
    <Screen title="Pay terms">
      <Pending error={hasSynced ? { status: 404 } : undefined} />
    </Screen>
  );
}
