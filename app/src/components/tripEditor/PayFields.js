import { memo } from 'react';
import { omit } from '#rules/objects';
import { PAY_TERM_FIELDS } from '#rules/payTerms';
import Card from '../common/Card';
import ExtraTermFields, { EXTRA_TERM_NAMES } from '../tripPay/ExtraTermFields';
import LineHaulField from '../tripPay/LineHaulField';
import PayLines from '../tripPay/PayLines';
import ProfitLines from '../tripPay/ProfitLines';
import RateFields from '../tripPay/RateFields';
import Disclosure from './Disclosure';
import { useTripPreview } from './TripPreview';
import { usePicked } from './usePicked';

const Terms = memo(function Terms({ form, inherited }) {
  return (
    <>
      <RateFields form={form} inherited={inherited}>
        <LineHaulField form={form} />
      </RateFields>
      <Disclosure form={form} names={EXTRA_TERM_NAMES} title="Extra pay and detention">
        <ExtraTermFields form={form} inherited={inherited} />
      </Disclosure>
    </>
  );
});

export default function PayFields({ form }) {
  const { trip } = useTripPreview();
  const inherited = usePicked(omit(trip, trip.entered_terms), PAY_TERM_FIELDS);
  return (
    <Card title="Pay">
      <Terms form={form} inherited={inherited} />
      {trip.total_pay !== null && (
        <>
          <PayLines trip={trip} />
          <ProfitLines trip={trip} />
        </>
      )}
    </Card>
  );
}
