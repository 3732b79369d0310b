import { omit } from '#rules/objects';
import Card from '../common/Card';
import ExtraTermFields, { EXTRA_TERM_NAMES } from '../tripPay/ExtraTermFields';
import LineHaulField from '../tripPay/LineHaulField';
import PayLines from '../tripPay/PayLines';
import ProfitLines from '../tripPay/ProfitLines';
import RateFields from '../tripPay/RateFields';
import Disclosure from './Disclosure';
import { useTripPreview } from './TripPreview';

export default function PayFields({ form }) {
  const { trip } = useTripPreview();
  const inherited = omit(trip, trip.entered_terms);
  return (
    <Card title="Pay">
      <RateFields form={form} inherited={inherited}>
        <LineHaulField form={form} />
      </RateFields>
      <Disclosure form={form} names={EXTRA_TERM_NAMES} title="Empty, surcharge, stop and detention pay">
        <ExtraTermFields form={form} inherited={inherited} />
      </Disclosure>
      {trip.total_pay !== null && (
        <>
          <PayLines trip={trip} />
          <ProfitLines trip={trip} />
        </>
      )}
    </Card>
  );
}
