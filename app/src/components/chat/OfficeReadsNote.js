import { tw } from '../../styles/theme';
import Text from '../common/Text';
import { WHO_CAN_READ } from './chatWording';

export default function OfficeReadsNote() {
  return (
    <Text variant="caption" style={tw`text-center`}>
      {WHO_CAN_READ}
    </Text>
  );
}
