import { FlatList } from 'react-native';
import { useScrollProps } from './useScrollProps';

/** A virtualised list of records. */
export default function List(props) {
  return (
    <FlatList
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={7}
      {...useScrollProps({ canRefresh: true, ...props })}
    />
  );
}
