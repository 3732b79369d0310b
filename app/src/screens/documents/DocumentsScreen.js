import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { OWNER_LABELS, ownerName, ownerOf } from '#rules/documents';
import { groupBy } from '#rules/objects';
import BlankSlate from '../../components/common/BlankSlate';
import Chips from '../../components/common/Chips';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import DocumentRow from '../../components/documents/DocumentRow';
import { useNewPages } from '../../components/documents/useNewPages';
import WaitingUploads from '../../components/documents/WaitingUploads';
import FileSourceSheet from '../../components/files/FileSourceSheet';
import { useFleet, useToday } from '../../store/expirationHooks';
import { standingThenNewest } from '../../store/offlineDocuments';
import { useCollection } from '../../store/recordHooks';
import { useHasSynced, useIsOffline } from '../../store/sessionHooks';
import { readableColumn, tw } from '../../styles/theme';

const FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(OWNER_LABELS).map(([value, label]) => ({ value, label })),
];

const alphabet = new Intl.Collator('en', { numeric: true });

/** Each owner type's heading, then its papers by owner, then its trips' paperwork. */
function groupedRows(documents, fleet, filter) {
  const nameOf = (document) => ownerName(document.owner_type, ownerOf(document, fleet));
  const byOwner = (left, right) => (left.trip_id || right.trip_id ? 0 : alphabet.compare(nameOf(left), nameOf(right)));
  const inOrder = (left, right) => byOwner(left, right) || standingThenNewest(left, right);
  const groups = groupBy(documents, (document) => document.owner_type);
  return Object.entries(OWNER_LABELS)
    .filter(([type]) => groups.has(type) && (filter ?? type) === type)
    .flatMap(([type, heading]) => [{ id: type, heading }, ...groups.get(type).sort(inOrder)]);
}

export default function DocumentsScreen({ navigation }) {
  const documents = useCollection('documents');
  const fleet = useFleet();
  const today = useToday();
  const hasSynced = useHasSynced();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState(null);
  const [add, sheet] = useNewPages();
  const rows = useMemo(() => groupedRows(documents, fleet, filter), [documents, fleet, filter]);

  const renderRow = ({ item }) =>
    item.heading ? (
      <Text variant="heading" role="heading">
        {item.heading}
      </Text>
    ) : (
      <DocumentRow document={item} today={today} />
    );
  const blank = (
    <BlankSlate
      icon="file-document-outline"
      title={filter ? 'None of these yet' : 'No documents yet'}
      hint="Add a CDL, medical card, registration or insurance, and you will be reminded before it expires."
    />
  );

  return (
    <Screen
      title="Documents"
      action={{ icon: 'calendar-alert', label: 'Expirations', onPress: () => navigation.navigate('Expirations') }}
    >
      <View style={[readableColumn, tw`pt-2`]}>
        <Chips isScrolling label="Belongs to" options={FILTERS} value={filter} onChange={setFilter} />
        <WaitingUploads documents={documents} style={tw`mx-4 mt-1`} />
      </View>
      <List
        key={filter}
        hasFloatingButton
        data={rows}
        extraData={today}
        renderItem={renderRow}
        contentContainerStyle={tw`pt-2`}
        ListEmptyComponent={hasSynced || isOffline ? blank : <Pending />}
      />
      <FloatingButton icon="plus" title="Add document" onPress={add} />
      <FileSourceSheet title="Add document" {...sheet} />
    </Screen>
  );
}
