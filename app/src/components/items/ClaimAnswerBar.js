import { useState } from 'react';
import { View } from 'react-native';
import { changeLedger } from '../../store/changeLedger';
import { tw } from '../../styles/theme';
import { useAction } from '../../utils/useAction';
import Button from '../common/Button';
import RejectClaimSheet from './RejectClaimSheet';

export default function ClaimAnswerBar({ claim }) {
  const [isRejecting, setIsRejecting] = useState(false);
  const answer = (action, body) =>
    changeLedger((api) => api.post(`/items/${claim.id}/${action}`, { ...body, version: claim.version }));
  const [accept, isAccepting] = useAction(() => answer('accept'));
  return (
    <View style={tw`flex-row gap-2`}>
      {claim.status !== 'rejected' && (
        <Button isLarge variant="neutral" title="Reject" onPress={() => setIsRejecting(true)} style={tw`flex-1`} />
      )}
      {claim.status !== 'accepted' && (
        <Button isLarge title="Accept" isBusy={isAccepting} onPress={accept} style={tw`flex-1`} />
      )}
      <RejectClaimSheet
        visible={isRejecting}
        onClose={() => setIsRejecting(false)}
        onReject={(body) => answer('reject', body)}
      />
    </View>
  );
}
