import { useState } from 'react';
import { FlatList } from 'react-native';
import { tw } from '../../styles/theme';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import TextBox from './TextBox';

const SEARCH_FROM = 9;

/** A sheet of options that closes on a choice. A long list gains a search box. */
export default function ChoiceSheet({ options, value, onChoose, ...sheet }) {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) => label.toLowerCase().includes(search.trim().toLowerCase()));

  function choose(chosen) {
    sheet.onClose();
    setSearch('');
    onChoose(chosen);
  }

  return (
    <Sheet {...sheet} isScrolling={false}>
      {options.length >= SEARCH_FROM && (
        <TextBox label="Search" value={search} onChange={setSearch} style={tw`px-4 pb-1`} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4 pt-2 pb-4`}
        ListEmptyComponent={<Text color="muted">Nothing to choose from.</Text>}
        renderItem={({ item: { value: option, ...row } }) => (
          <OptionRow {...row} isChosen={option === value} onPress={() => choose(option)} />
        )}
      />
    </Sheet>
  );
}
