import { dayOf } from '#rules/days';
import { itemEditSchema, newItemSchema } from '#rules/schemas/itemSchemas';
import { BLANK_ITEM } from '#rules/settlementDraft';
import PendingScreen from '../../components/common/PendingScreen';
import { blankItemFields } from '../../components/items/ItemFields';
import ItemForm from '../../components/items/ItemForm';
import { saveWithReceipt } from '../../store/changeLedger';
import { createRecord } from '../../store/createRecord';
import { useItem } from '../../store/ledgerHooks';
import { useCachedRecord } from '../../store/recordHooks';
import { useNewId } from '../../utils/useNewId';
import { useRecordForm } from '../../utils/useRecordForm';
import { useSchemaForm } from '../../utils/useSchemaForm';

function NewItem({ driverId, tripId, navigation }) {
  const kind = useCachedRecord('trips', tripId)?.status === 'cancelled' ? 'cancellation' : 'advance';
  const links = { id: useNewId(), driver_id: driverId, trip_id: tripId };
  const form = useSchemaForm({
    schema: newItemSchema,
    defaultValues: { ...BLANK_ITEM, ...blankItemFields(kind), ...links, date: dayOf(new Date()) },
    async onSubmit(item, leave) {
      await saveWithReceipt(item, (api) => createRecord(api, '/items', item, (path) => api.patch(path, item)));
      leave(navigation.goBack);
    },
  });
  return <ItemForm form={form} title="New item" driverId={driverId} tripId={tripId} />;
}

function StoredItem({ item }) {
  const save = (changes) => saveWithReceipt(changes, (api) => api.patch(`/items/${item.id}`, changes));
  const form = useRecordForm({ schema: itemEditSchema, record: item, save });
  return <ItemForm form={form} title="Edit item" driverId={item.driver_id} tripId={item.trip_id} />;
}

export default function ItemEditorScreen({ route: { params }, navigation }) {
  const { item, ...pending } = useItem(params.id);
  if (!params.id) return <NewItem {...params} navigation={navigation} />;
  return item ? <StoredItem item={item} /> : <PendingScreen title="Edit item" {...pending} />;
}
