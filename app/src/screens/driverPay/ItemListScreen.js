import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import ItemRow from '../../components/items/ItemRow';
import { useMemberName } from '../../store/recordHooks';
import { useServerList } from '../../store/serverHooks';

export default function ItemListScreen({ route }) {
  const { title = 'Items', ...filters } = route.params ?? {};
  const list = useServerList('/items', { params: filters, topics: ['ledger'] });
  const isForFleet = !filters.driver_id && !filters.trip_id;
  return (
    <Screen title={title} subtitle={useMemberName(filters.driver_id)}>
      <List
        data={list.items}
        renderItem={({ item }) => (
          <Card isFlush>
            <ItemRow item={item} hasDriver={isForFleet} isLast />
          </Card>
        )}
        initialNumToRender={10}
        onEndReached={list.loadMore}
        ListEmptyComponent={
          list.items ? <BlankSlate icon="receipt-text" title="Nothing here now" /> : <Pending {...list} />
        }
      />
    </Screen>
  );
}
