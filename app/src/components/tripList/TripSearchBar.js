import { TextInput, View } from 'react-native';
import { palette, tw } from '../../styles/theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import { inputBox } from '../forms/Labelled';

export default function TripSearchBar({ value, onChange, onFilter }) {
  return (
    <View style={tw`flex-row items-center gap-1 pt-3 pr-2 pl-4`}>
      <View style={tw`flex-1 justify-center`}>
        <TextInput
          role="searchbox"
          aria-label="Search trips"
          placeholder="Reference or place"
          placeholderTextColor={palette.hint}
          value={value}
          onChangeText={onChange}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[inputBox(), tw.style('pl-10 font-body text-[16px] text-ink', value && 'pr-12')]}
        />
        <Icon name="magnify" style={[tw`absolute left-3`, { pointerEvents: 'none' }]} />
        {Boolean(value) && (
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} style={tw`absolute right-0`} />
        )}
      </View>
      <IconButton icon="tune-variant" label="Filter trips" onPress={onFilter} />
    </View>
  );
}
