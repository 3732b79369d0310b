import { useState } from 'react';
import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { describeTerms } from '#rules/tripPay';
import { useDrivers } from '../../store/recordHooks';
import { tw } from '../../styles/theme';
import BlankSlate from '../common/BlankSlate';
import List from '../common/List';
import OptionRow from '../common/OptionRow';
import Pill from '../common/Pill';
import Text from '../common/Text';
import TextBox from '../forms/TextBox';

const SEARCH_FROM = 9;
const STANDINGS = [
  { text: 'Free', tone: 'green' },
  { text: 'Papers due', tone: 'red' },
  { text: 'Booked', tone: 'amber' },
];

const rankOf = (warnings) => (warnings.some(({ kind }) => kind === 'booked') ? 2 : Math.min(1, warnings.length));

function DriverChoice({ driver, warnings, pay, ...row }) {
  const terms = pay === null ? describeTerms(driver.pay_terms) : `${formatMoney(pay)} for this trip`;
  return (
    <OptionRow {...row} label={driver.full_name} detail={terms} trailing={<Pill {...STANDINGS[rankOf(warnings)]} />}>
      {warnings.map(({ kind, message }) => (
        <Text key={message} variant="caption" color={kind === 'booked' ? 'amber' : 'red'}>
          {message}
        </Text>
      ))}
    </OptionRow>
  );
}

/** The company's drivers, free ones first, under `children`. */
export default function DriverChoices({ chosenId, canUnassign, warningsFor, payOf, underChosen, onChoose, children }) {
  const drivers = useDrivers();
  const [search, setSearch] = useState('');
  const rows = drivers
    .filter(({ full_name }) => full_name.toLowerCase().includes(search.trim().toLowerCase()))
    .map((driver) => ({ id: driver.id, driver, warnings: warningsFor('driver_id', driver) }))
    .sort((left, right) => rankOf(left.warnings) - rankOf(right.warnings));

  const header = (
    <View style={tw`gap-3`}>
      {children}
      <Text variant="heading" role="heading">
        Driver
      </Text>
      {drivers.length >= SEARCH_FROM && <TextBox label="Search drivers" value={search} onChange={setSearch} />}
    </View>
  );
  const hint = search ? 'Check the spelling of the name.' : 'Invite one from Members, under More.';
  return (
    <List
      data={rows}
      canRefresh={false}
      style={tw`bg-white`}
      ListHeaderComponent={header}
      ListEmptyComponent={<BlankSlate icon="account-search-outline" title="No drivers" hint={hint} />}
      ListFooterComponent={
        canUnassign && <OptionRow label="No driver yet" isChosen={chosenId === null} onPress={() => onChoose(null)} />
      }
      renderItem={({ item: { id, ...row } }) => (
        <View>
          <DriverChoice {...row} pay={payOf(row.driver)} isChosen={id === chosenId} onPress={() => onChoose(id)} />
          {id === chosenId && underChosen}
        </View>
      )}
    />
  );
}
