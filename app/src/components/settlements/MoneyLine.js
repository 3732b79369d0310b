import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Pill from '../common/Pill';
import ValueLine from '../common/ValueLine';
import { lineColor } from './settlementLooks';

/** A signed amount with what explains it. `mark` is a Pill's props. */
export default function MoneyLine({ amount, mark, isLeftOut, ...line }) {
  return (
    <View>
      <ValueLine
        {...line}
        value={amount && formatMoney(amount)}
        color={isLeftOut || !amount ? 'hint' : lineColor(amount)}
      />
      {mark && (
        <View style={tw`flex-row pt-1`}>
          <Pill {...mark} />
        </View>
      )}
    </View>
  );
}
