import { ScrollView } from 'react-native';
import { useScrollProps } from './useScrollProps';

export default function Scroller(props) {
  return <ScrollView {...useScrollProps(props)} />;
}
