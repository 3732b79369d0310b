import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Card from './Card';

// Darker than the banner, not lighter, so that white text over them keeps its contrast.
const CIRCLES = ['-top-12 -right-8 h-40 w-40', 'top-16 right-24 h-16 w-16', '-bottom-10 -left-6 h-28 w-28'];

/** The card for the one thing that a tab is about. Its text is white. */
export default function GreenBanner({ style, children, ...card }) {
  return (
    <Card {...card} style={[tw`overflow-hidden rounded-2xl bg-action`, style]}>
      {CIRCLES.map((place) => (
        <View key={place} style={tw.style('absolute rounded-full bg-black/10', place)} />
      ))}
      {children}
    </Card>
  );
}
