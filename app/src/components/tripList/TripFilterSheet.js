import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import DateBox from '../forms/DateBox';
import Select from '../forms/Select';
import { useDriverOptions } from '../forms/useDriverOptions';

export const NO_NARROWING = { driver_id: null, from: null, to: null };

/** Changes apply at once, to the list behind the sheet. */
export default function TripFilterSheet({ visible, onClose, value, onChange, canChooseDriver, faultAt }) {
  const drivers = useDriverOptions();
  const bind = (name) => ({
    value: value[name],
    error: faultAt(name),
    onChange: (chosen) => onChange({ ...value, [name]: chosen }),
  });
  const footer = (
    <View style={tw`flex-row gap-2`}>
      <Button variant="neutral" title="Reset" onPress={() => onChange(NO_NARROWING)} style={tw`flex-1`} />
      <Button title="Show trips" onPress={onClose} style={tw`flex-1`} />
    </View>
  );
  return (
    <Sheet visible={visible} title="Filter trips" onClose={onClose} footer={footer}>
      {canChooseDriver && (
        <Select label="Driver" options={[{ value: null, label: 'Any driver' }, ...drivers]} {...bind('driver_id')} />
      )}
      <DateBox label="Pickup from" isClearable {...bind('from')} />
      <DateBox label="Pickup to" isClearable {...bind('to')} />
    </Sheet>
  );
}
