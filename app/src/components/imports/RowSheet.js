import { useState } from 'react';
import { lineHolder } from '#rules/imports/importChoices';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';

/** What can be done with one row. The choice runs once the sheet is gone, since it may open another. */
export default function RowSheet({ row, holderLabel, isLeftOut, onAssign, onToggle, ...sheet }) {
  const [chosen, setChosen] = useState(null);
  const option = (action) => ({
    role: 'button',
    onPress() {
      setChosen({ action });
      sheet.onClose();
    },
  });

  function runChosen() {
    chosen?.action();
    setChosen(null);
  }

  return (
    <Sheet {...sheet} title={`Row ${row.line}`} onClosed={runChosen}>
      <OptionRow
        icon={isLeftOut ? 'undo' : 'minus-circle-outline'}
        label={isLeftOut ? 'Put this row back' : 'Leave this row out'}
        detail={!isLeftOut && 'It stays out if a later file repeats it'}
        {...option(onToggle)}
      />
      <OptionRow
        icon="account-arrow-left"
        label="Assign only this row"
        {...option(() => onAssign(lineHolder(row.line)))}
      />
      {row.holder !== lineHolder(row.line) && (
        <OptionRow
          icon="credit-card-outline"
          label="Assign from now on"
          detail={holderLabel}
          {...option(() => onAssign(row.holder))}
        />
      )}
    </Sheet>
  );
}
