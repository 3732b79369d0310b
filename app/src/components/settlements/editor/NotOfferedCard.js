import { useNavigation } from '@react-navigation/native';
import Card from '../../common/Card';
import Row from '../../common/Row';
import ShowMore from '../ShowMore';

const ICONS = { settled: 'check-all', not_delivered: 'truck-outline', after_period: 'calendar-arrow-right' };

/** The trips that a clerk might look for, each with the reason that it is not offered. */
export default function NotOfferedCard({ trips }) {
  const navigation = useNavigation();
  if (trips.length === 0) return null;
  return (
    <Card isFlush title="Trips not offered">
      <ShowMore records={trips} first={5}>
        {({ id, reference, reason, message }, index) => (
          <Row
            key={id}
            icon={ICONS[reason]}
            tone="grey"
            title={reference}
            detail={message}
            isLast={index === trips.length - 1}
            onPress={() => navigation.navigate('TripDetail', { id })}
          />
        )}
      </ShowMore>
    </Card>
  );
}
