import { useState } from 'react';
import ChoiceSheet from './ChoiceSheet';
import PickerBox from './PickerBox';

/** One of `{ value, label, detail?, icon? }` options, chosen in a sheet. */
export default function Select({ options, value, onChange, ...box }) {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerBox {...box} text={text} icon="chevron-down" onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        visible={isOpen}
        title={box.label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
