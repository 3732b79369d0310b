import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LIMITS } from '#rules/limits';

/** `[start, sheetProps]` for a FileSourceSheet whose pages go on to the document form, with `params`. */
export function useNewPages(params) {
  const navigation = useNavigation();
  const [visible, setVisible] = useState(false);
  const sheetProps = {
    visible,
    limit: LIMITS.pagesPerDocument,
    onClose: () => setVisible(false),
    onPicked: (files) =>
      navigation.navigate('DocumentEditor', { ...params, pages: files.map(({ key }) => key).join() }),
  };
  return [() => setVisible(true), sheetProps];
}
