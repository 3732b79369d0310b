import { View } from 'react-native';
import { isOffice } from '#rules/roles';
import { isOpen } from '#rules/tracking';
import { activeTripOf, inBoardOrder } from '#rules/tripProgress';
import Button from '../../components/common/Button';
import FloatingButton from '../../components/common/FloatingButton';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Text from '../../components/common/Text';
import NextExpirations from '../../components/expirations/NextExpirations';
import ActiveTripBanner from '../../components/home/ActiveTripBanner';
import Greeting from '../../components/home/Greeting';
import HomeTiles from '../../components/home/HomeTiles';
import PasskeyOffer from '../../components/passkeys/PasskeyOffer';
import NoTrips from '../../components/trips/NoTrips';
import TripCard from '../../components/trips/TripCard';
import { useOpenTrip } from '../../components/trips/useOpenTrip';
import { useCollection } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { useOutlooks } from '../../store/tripHooks';
import { tw } from '../../styles/theme';
import { useNow } from '../../utils/useNow';

const SHOWN_TRIPS = 3;

export default function HomeScreen({ navigation }) {
  const member = useMember();
  const trips = useCollection('trips');
  const now = useNow();
  const outlookOf = useOutlooks(now);
  const openTrip = useOpenTrip();
  const seeTrips = (view) => navigation.navigate('TripList', view && { view });
  const seeProfile = () => navigation.navigate('Profile');

  const active = activeTripOf(trips, member.id);
  const others = trips.filter((trip) => trip !== active);
  const shown = inBoardOrder(others, (trip) => outlookOf(trip).alert).slice(0, SHOWN_TRIPS);
  // With no trip of one's own under way, as in an office, the open trips are what this tab is for.
  const doTripsLead = !active && shown.some(isOpen);
  const hasNewTripButton = isOffice(member) && trips.length > 0;

  return (
    <Screen header={<Greeting name={member.full_name} now={now} onSeeProfile={seeProfile} onSeeTrips={seeTrips} />}>
      <Scroller canRefresh hasFloatingButton={hasNewTripButton}>
        {trips.length > 0 ? <HomeTiles trips={trips} onSeeTrips={seeTrips} /> : <NoTrips />}
        {active && <ActiveTripBanner key={active.id} trip={active} outlook={outlookOf(active)} onOpen={openTrip} />}
        {!doTripsLead && <NextExpirations />}
        {shown.length > 0 && (
          <View style={tw`-mb-2 flex-row items-center justify-between`}>
            <Text variant="heading" role="heading">
              {active ? 'Other trips' : 'Trips'}
            </Text>
            <Button variant="link" title="All trips" onPress={seeTrips} />
          </View>
        )}
        {shown.map((trip) => (
          <TripCard key={trip.id} trip={trip} outlook={outlookOf(trip)} onOpen={openTrip} />
        ))}
        {doTripsLead && <NextExpirations />}
        <PasskeyOffer />
      </Scroller>
      {hasNewTripButton && (
        <FloatingButton title="New trip" icon="plus" onPress={() => navigation.navigate('TripEditor')} />
      )}
    </Screen>
  );
}
