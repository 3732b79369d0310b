import PendingScreen from '../../components/common/PendingScreen';
import PayTermsForm from '../../components/tripPay/PayTermsForm';
import { useCompanyRecord } from '../../store/recordHooks';

export default function PayTermsScreen({ route }) {
  const { data: driver, error } = useCompanyRecord('members', route.params.id);
  return driver ? <PayTermsForm key={driver.id} driver={driver} /> : <PendingScreen title="Pay terms" error={error} />;
}
