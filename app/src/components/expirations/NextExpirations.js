import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useExpirations } from '../../store/expirationHooks';
import { tw } from '../../styles/theme';
import { useToday } from '../../utils/useNow';
import Button from '../common/Button';
import Card from '../common/Card';
import ExpirationRow from './ExpirationRow';

const SHOWN = 3;

function NextExpirations() {
  const navigation = useNavigation();
  const next = useExpirations().slice(0, SHOWN);
  const today = useToday();
  if (next.length === 0) return null;
  const seeAll = (
    <Button
      variant="link"
      title="See all"
      label="See all expirations"
      onPress={() => navigation.navigate('Expirations')}
      style={tw`-my-2.5`}
    />
  );
  return (
    <Card isFlush title="Expirations" aside={seeAll}>
      {next.map((expiration, index) => (
        <ExpirationRow key={expiration.id} expiration={expiration} today={today} isLast={index === next.length - 1} />
      ))}
    </Card>
  );
}

export default memo(NextExpirations);
