import { useState } from 'react';
import { View } from 'react-native';
import { IMPORT_KINDS } from '#rules/imports/importTerms';
import { KIND_LABELS } from '#rules/items';
import { formatMoney } from '#rules/money';
import { toggled } from '#rules/objects';
import { isAdmin } from '#rules/roles';
import { useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';
import { chargeCount } from './chargeCount';
import KindToggles from './KindToggles';

/** What one driver will be charged, by kind. A driver's first import asks which kinds they pay for. */
export default function DriverShareCard({ share: { driver_id, amount, kinds }, draft: { preview, choices, choose } }) {
  const name = useMemberName(driver_id);
  const member = useMember();
  const [isChanging, setIsChanging] = useState(false);
  const stored = preview.charged_kinds[driver_id];
  const isLeftOut = choices.left_out_drivers.includes(driver_id);
  const showsKinds = !isLeftOut && (!stored || isChanging);

  return (
    <Card
      title={name}
      aside={isLeftOut ? <Pill text="Left out" /> : <Text variant="heading">{formatMoney(amount)}</Text>}
      style={tw`pb-1`}
    >
      {kinds.map(({ kind, count, amount: ofKind }) => (
        <ValueLine key={kind} label={`${KIND_LABELS[kind]} · ${chargeCount(count)}`} value={formatMoney(ofKind)} />
      ))}
      {kinds.length === 0 && !isLeftOut && <Text variant="caption">Left out or paid by the company.</Text>}
      {showsKinds && (
        <KindToggles
          label={`What does ${name} pay for?`}
          hint="The company pays for the rest. This is remembered."
          value={choices.charged_kinds[driver_id] ?? stored ?? IMPORT_KINDS}
          onChange={(paid) => choose({ charged_kinds: { ...choices.charged_kinds, [driver_id]: paid } })}
        />
      )}
      <View style={tw`flex-row flex-wrap justify-end border-t border-line`}>
        {!showsKinds && !isLeftOut && isAdmin(member) && (
          <Button variant="link" title="Who pays" label={`What ${name} pays for`} onPress={() => setIsChanging(true)} />
        )}
        <Button
          variant="link"
          title={isLeftOut ? 'Put back' : 'Leave out'}
          label={`${isLeftOut ? 'Put back' : 'Leave out'} ${name}`}
          onPress={() => choose({ left_out_drivers: toggled(choices.left_out_drivers, driver_id) })}
        />
      </View>
    </Card>
  );
}
