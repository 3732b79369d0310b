import { View } from 'react-native';
import { useServerList } from '../../store/serverHooks';
import { tw } from '../../styles/theme';
import IconDisc from '../common/IconDisc';
import List from '../common/List';
import Pending from '../common/Pending';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ImportSteps from './ImportSteps';
import PastImportCard from './PastImportCard';

export default function FileStep({ filename, isBusy, onPick }) {
  const { items, error, refetch, loadMore } = useServerList('/imports', { topics: ['ledger', 'settlement'] });
  const header = (
    <View style={tw`gap-4`}>
      <ImportSteps step="file" />
      <Touchable
        label="Choose a file"
        disabled={isBusy}
        onPress={() => onPick()}
        style={tw`min-h-[150px] items-center justify-center gap-1 rounded-xl border-2 border-dashed border-brand bg-white p-4`}
      >
        <IconDisc icon="file-table-outline" size={48} />
        <Text variant="strong" style={tw`text-center`}>
          {isBusy ? filename : 'Choose a file'}
        </Text>
        <Text variant="caption" style={tw`text-center`}>
          CSV or XLSX from EFS, Comdata, E-ZPass or another provider. You check it before it is saved.
        </Text>
      </Touchable>
      {items?.length > 0 && (
        <Text variant="heading" role="heading">
          Earlier imports
        </Text>
      )}
    </View>
  );
  return (
    <List
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? null : <Pending error={error} refetch={refetch} />}
      onEndReached={loadMore}
      renderItem={({ item }) => <PastImportCard record={item} onUndone={refetch} />}
    />
  );
}
