import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '#rules/money';
import { toggled } from '#rules/objects';
import { readableColumn, tw } from '../../styles/theme';
import Chips from '../common/Chips';
import List from '../common/List';
import Notice from '../common/Notice';
import ChoiceSheet from '../forms/ChoiceSheet';
import { useDriverOptions } from '../forms/useDriverOptions';
import DriverShareCard from './DriverShareCard';
import ImportRowCard, { ROW_STATES } from './ImportRowCard';
import ImportSteps from './ImportSteps';
import ImportSummary from './ImportSummary';
import RowSheet from './RowSheet';
import UnmatchedCard from './UnmatchedCard';

const VIEW_LABELS = {
  all: 'All rows',
  doubtful: 'To check',
  ...Object.fromEntries(Object.entries(ROW_STATES).map(([state, { text }]) => [state, text])),
};

const ALERTS = {
  invalid: { tone: 'red', text: 'Some rows could not be read. They are not in the total, and will not be charged.' },
  doubtful: { tone: 'amber', text: 'A remembered card has another driver’s name on it in this file.' },
};

const keyOf = (entry, index) => (entry.line ? String(index) : (entry.driver_id ?? entry.holder));

export default function PreviewStep({ draft }) {
  const { preview, review, choices, choose } = draft;
  const drivers = useDriverOptions();
  const [view, setView] = useState('totals');
  const [{ open, row, holder }, setSheet] = useState({});
  const showSheet = (details) => setSheet((before) => ({ ...before, ...details }));
  const closeSheet = () => showSheet({ open: null });
  const assign = (chosen) => showSheet({ open: 'drivers', holder: chosen });

  const rowViews = Object.entries(VIEW_LABELS)
    .filter(([key]) => review.views[key] || key === view)
    .map(([value, label]) => ({ value, label: `${label} ${formatCount(review.views[value]?.length ?? 0)}` }));

  function renderEntry({ item }) {
    const label = preview.holders[item.holder];
    if (item.line)
      return <ImportRowCard row={item} holderLabel={label} onPress={() => showSheet({ open: 'row', row: item })} />;
    if (item.driver_id) return <DriverShareCard share={item} draft={draft} />;
    return <UnmatchedCard label={label} share={item} onAssign={() => assign(item.holder)} />;
  }

  const totalsHeader = (
    <View style={tw`gap-3`}>
      <ImportSteps step="preview" />
      {Object.entries(ALERTS).map(
        ([key, alert]) =>
          review.views[key] && <Notice key={key} {...alert} action={{ title: 'Show', onPress: () => setView(key) }} />,
      )}
      <ImportSummary draft={draft} />
    </View>
  );

  return (
    <>
      <View style={readableColumn}>
        <Chips
          isScrolling
          label="Show"
          options={[{ value: 'totals', label: 'Totals' }, ...rowViews]}
          value={view}
          onChange={setView}
        />
      </View>
      <List
        key={view}
        canRefresh={false}
        data={view === 'totals' ? [...review.unmatched, ...review.drivers] : review.views[view]}
        keyExtractor={keyOf}
        ListHeaderComponent={view === 'totals' ? totalsHeader : null}
        renderItem={renderEntry}
      />
      {row && (
        <RowSheet
          visible={open === 'row'}
          row={row}
          holderLabel={preview.holders[row.holder]}
          isLeftOut={choices.left_out_lines.includes(row.line)}
          onToggle={() => choose({ left_out_lines: toggled(choices.left_out_lines, row.line) })}
          onAssign={assign}
          onClose={closeSheet}
        />
      )}
      <ChoiceSheet
        options={drivers}
        visible={open === 'drivers'}
        title="Whose is this?"
        value={choices.assignments[holder]}
        onChoose={(driverId) => choose({ assignments: { ...choices.assignments, [holder]: driverId } })}
        onClose={closeSheet}
      />
    </>
  );
}
