import { Fragment } from 'react';
import { View } from 'react-native';
import { tw } from '../../styles/theme';
import IconDisc from './IconDisc';

/** Discs joined by a track. `steps` are `{ label, icon? }`, numbered if they have no icon; `current` is an index. */
export default function StepDiscs({ steps, current }) {
  const label =
    current < steps.length ? `Step ${current + 1} of ${steps.length}: ${steps[current].label}` : 'All steps done';
  return (
    <View role="img" aria-label={label} style={tw`flex-row items-center gap-1`}>
      {steps.map(({ icon }, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={tw.style('h-1 flex-1 rounded-full', index <= current ? 'bg-brand' : 'bg-line')} />}
          <IconDisc
            icon={index < current ? 'check' : (icon ?? `numeric-${index + 1}`)}
            tone={index <= current ? 'green' : 'grey'}
            isSolid={index <= current}
            size={32}
          />
        </Fragment>
      ))}
    </View>
  );
}
