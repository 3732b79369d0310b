import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Chips from '../common/Chips';
import TextBox from '../forms/TextBox';

const MINUS = /[-−]/g;
const DIRECTIONS = [
  { value: true, label: 'Deduct' },
  { value: false, label: 'Pay to driver' },
];

export const withSign = (text, isDeducted) => (isDeducted ? '-' : '') + text.replace(MINUS, '');

/** People type a positive amount and mark it "Deduct". The value is the signed text that the schema reads. */
export default function SignedAmountBox({ value, onChange, ...box }) {
  const isDeducted = value.startsWith('-');
  return (
    <View style={tw`gap-1`}>
      <TextBox
        {...box}
        inputMode="decimal"
        value={withSign(value, false)}
        onChange={(text) => onChange(withSign(text, isDeducted || text.search(MINUS) >= 0))}
      />
      <Chips
        label="Deduct or pay"
        options={DIRECTIONS}
        value={isDeducted}
        onChange={(chosen) => onChange(withSign(value, chosen))}
      />
    </View>
  );
}
