import { useState } from 'react';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useHasError } from './useHasError';

/** Fields that most trips do without. They show from the start if one is filled in, and whenever one has an error. */
export default function Disclosure({ form, names, title, children }) {
  const [isOpen, setIsOpen] = useState(() => names.some((name) => form.getValues(name)));
  if (useHasError(form, names) && !isOpen) setIsOpen(true);
  return (
    <>
      <Touchable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={tw`-my-2 min-h-12 flex-row items-center gap-1`}
      >
        <Text variant="small" color="action" style={tw`shrink`}>
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="action" />
      </Touchable>
      {isOpen && children}
    </>
  );
}
