import { BLANK_TRIP } from '#rules/tripEditing';
import AfterPaint from '../common/AfterPaint';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Field from '../forms/Field';
import FormScreen from '../forms/FormScreen';
import CrewFields from './CrewFields';
import DraftKeeper from './DraftKeeper';
import LivePlan from './LivePlan';
import LiveSummary from './LiveSummary';
import LoadList from './LoadList';
import MilesFields from './MilesFields';
import PayFields from './PayFields';
import StopList from './StopList';
import TripPreview from './TripPreview';
import { isRestored, useTripForm } from './useTripForm';

const LOCKED = 'This trip is in a settlement, so its driver, stops, miles and pay are locked until it is taken out.';

export default function TripForm({ trip, start, draft, onStartOver }) {
  const form = useTripForm({ trip, start, draft });
  const saved = trip ?? BLANK_TRIP;
  const isLocked = Boolean(saved.settlement_id);
  return (
    <TripPreview form={form} saved={saved}>
      <DraftKeeper form={form} draft={draft} />
      <FormScreen
        form={form}
        title={trip ? 'Edit trip' : 'New trip'}
        submitTitle="Save trip"
        isGuarded={false}
        summary={<LiveSummary />}
      >
        {isRestored(start) && (
          <Notice text="This is your unsaved draft." action={{ title: 'Discard', onPress: onStartOver }} />
        )}
        {isLocked && <Notice icon="lock-outline" text={LOCKED} />}
        <Card>
          <Field
            form={form}
            name="reference"
            label="Reference"
            placeholder="Load number"
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus={!start.values.reference}
            onSubmitEditing={() => form.setFocus('stops.0.address')}
          />
          <CrewFields form={form} isDriverFixed={saved.status === 'delivered'} />
        </Card>
        {!isLocked && <StopList form={form} saved={saved} />}
        <AfterPaint>
          {!isLocked && <MilesFields form={form} />}
          {!isLocked && <PayFields form={form} />}
          <LoadList form={form} />
          {!isLocked && <LivePlan form={form} />}
        </AfterPaint>
      </FormScreen>
    </TripPreview>
  );
}
