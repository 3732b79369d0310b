import { formatDay } from '#rules/days';
import { itemDetail, itemLabel } from '#rules/items';
import { tw } from '../../../styles/theme';
import Button from '../../common/Button';
import Card from '../../common/Card';
import MoneyLine from '../MoneyLine';
import ShowMore from '../ShowMore';
import TickRow from '../TickRow';
import LinePills from './LinePills';
import TickAll from './TickAll';

const detailOf = (item) => [item.date && formatDay(item.date, 'MMM d'), itemDetail(item)].filter(Boolean).join(' · ');

/** Waiting items, then the lines typed into this settlement, which `onEdit` opens. */
export default function ItemTicks({ items, disputedIds, onTick, onEdit }) {
  const isTyped = ({ source }) => source === 'typed';
  const rowOf = (item, action) => (
    <TickRow
      key={item.id}
      isTicked={item.isTicked}
      isLocked={item.required}
      onToggle={() => onTick([item], !item.isTicked)}
      action={action}
    >
      <MoneyLine label={itemLabel(item)} detail={detailOf(item)} amount={item.amount} isLeftOut={!item.isTicked} />
      <LinePills line={item} disputedIds={disputedIds} />
    </TickRow>
  );
  const editAction = (item) => ({
    icon: 'pencil-outline',
    label: `Edit ${item.memo || itemLabel(item)}`,
    onPress: () => onEdit(item),
  });
  return (
    <Card isFlush title="Items" aside={<TickAll noun="items" lines={items} onTick={onTick} />}>
      <ShowMore records={items.filter((item) => !isTyped(item))}>{(item) => rowOf(item)}</ShowMore>
      <ShowMore records={items.filter(isTyped)} first={100}>
        {(item) => rowOf(item, editAction(item))}
      </ShowMore>
      <Button variant="secondary" icon="plus" title="Add a line" onPress={() => onEdit()} style={tw`mx-4 mt-2 mb-4`} />
    </Card>
  );
}
