import { View } from 'react-native';
import { tw } from '../../styles/theme';
import IconDisc from './IconDisc';
import Text from './Text';

// More labels than this do not fit a small phone.
const MOST_LABELS = 4;

function Track({ isShown, isFilled }) {
  return <View style={tw.style('h-1 flex-1', isShown && (isFilled ? 'bg-brand' : 'bg-line'))} />;
}

/** Discs joined by a track. `steps` are `{ label, icon? }`, numbered if they have no icon; `current` is an index. */
export default function StepDiscs({ steps, current }) {
  const summary =
    current < steps.length ? `Step ${current + 1} of ${steps.length}: ${steps[current].label}` : 'All steps done';
  return (
    <View role="img" aria-label={summary} style={tw`flex-row`}>
      {steps.map(({ label, icon }, index) => (
        <View key={index} style={tw`flex-1 gap-1`}>
          <View style={tw`flex-row items-center`}>
            <Track isShown={index > 0} isFilled={index <= current} />
            <IconDisc
              icon={index < current ? 'check' : (icon ?? `numeric-${index + 1}`)}
              tone={index <= current ? 'green' : 'grey'}
              isSolid={index <= current}
              size={32}
            />
            <Track isShown={index < steps.length - 1} isFilled={index < current} />
          </View>
          {steps.length <= MOST_LABELS && (
            <Text
              variant="caption"
              color={index <= current ? 'action' : 'muted'}
              allowFontScaling={false}
              style={tw`text-center`}
            >
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
