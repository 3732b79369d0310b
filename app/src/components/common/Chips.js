import { ScrollView, View } from 'react-native';
import { tw } from '../../styles/theme';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among `{ value, label }` options. They wrap, or with `isScrolling` stay on one line. */
export default function Chips({ options, value, onChange, label, isScrolling }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={tw.style('flex-row gap-x-2', isScrolling ? 'px-4' : 'flex-wrap')}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={tw`min-h-12 min-w-12 max-w-full justify-center py-0.5`}
          >
            <View style={tw.style('rounded-full px-4 py-2', isChosen ? 'bg-action' : 'bg-grey-tint')}>
              <Text variant="small" color={isChosen ? 'white' : 'ink'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrolling) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`grow-0 shrink-0`}
    >
      {chips}
    </ScrollView>
  );
}
