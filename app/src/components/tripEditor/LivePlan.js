import { FRESH_HOURS } from '#rules/DutyClock';
import { isOpen } from '#rules/tracking';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';
import PlanCard from '../plan/PlanCard';
import Disclosure from './Disclosure';
import { useTripPreview } from './TripPreview';

const CLOCK_LABELS = { drive: 'Driving', shift: 'Shift', cycle: 'Cycle', until_break: 'Until break' };
const nameOf = (clock) => `hours_left.${clock}`;

function Plan({ children }) {
  const { route, plan } = useTripPreview();
  return (
    isOpen(route) && (
      <PlanCard trip={route} plan={plan}>
        {children}
      </PlanCard>
    )
  );
}

export default function LivePlan({ form }) {
  return (
    <Plan>
      <Disclosure form={form} names={Object.keys(CLOCK_LABELS).map(nameOf)} title="Driver's hours left on setting out">
        <FieldRow>
          {Object.entries(CLOCK_LABELS).map(([clock, label]) => (
            <Field
              key={clock}
              form={form}
              name={nameOf(clock)}
              label={`${label} (hours)`}
              placeholder={String(FRESH_HOURS[clock])}
              inputMode="decimal"
            />
          ))}
        </FieldRow>
      </Disclosure>
    </Plan>
  );
}
