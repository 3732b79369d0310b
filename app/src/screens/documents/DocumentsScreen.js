import { useMemo, useState } from 'react';
import { View } from 'react-native';
import BlankSlate from '../../components/common/BlankSlate';
import Chips from '../../components/common/Chips';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { GROUP_LABELS, groupedRows } from '../../components/documents/documentGroups';
import DocumentRow from '../../components/documents/DocumentRow';
import { useNewPages } from '../../components/documents/useNewPages';
import WaitingUploads from '../../components/documents/WaitingUploads';
import FileSourceSheet from '../../components/files/FileSourceSheet';
import { useFleet } from '../../store/expirationHooks';
import { useCollection } from '../../store/recordHooks';
import { useHasSynced, useIsOffline } from '../../store/sessionHooks';
import { readableColumn, tw } from '../../styles/theme';
import { useToday } from '../../utils/useNow';

const FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(GROUP_LABELS).map(([value, label]) => ({ value, label })),
];

const PAPER_HINT = 'Add a CDL, medical card, registration or insurance, and you will be reminded before it expires.';
const TRIP_HINT = 'Open a trip and tap Scan POD/BOL.';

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
      hint={filter === 'trip' ? TRIP_HINT : PAPER_HINT}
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
