import { memo } from 'react';
import { View } from 'react-native';
import { canUsePasskeys } from '../../services/passkeyDevice';
import { closePasskeyOffer, useIsPasskeyOfferOpen } from '../../store/passkeyHooks';
import { tw } from '../../styles/theme';
import { useAction } from '../../utils/useAction';
import Button from '../common/Button';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import AddPasskeyButton from './AddPasskeyButton';

function PasskeyOffer() {
  const isOpen = useIsPasskeyOfferOpen();
  const [decline] = useAction(closePasskeyOffer);
  if (!isOpen || !canUsePasskeys()) return null;
  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <IconDisc icon="fingerprint" size={40} />
        <View style={tw`flex-1`}>
          <Text variant="strong">Skip the code next time</Text>
          <Text variant="small" color="muted">
            Sign in with your face, fingerprint or screen lock.
          </Text>
        </View>
      </View>
      <View style={tw`flex-row gap-2`}>
        <Button variant="neutral" title="Not now" onPress={decline} style={tw`grow px-2`} />
        <AddPasskeyButton variant="secondary" style={tw`grow px-2`} />
      </View>
    </Card>
  );
}

export default memo(PasskeyOffer);
