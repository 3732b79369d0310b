import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { isOffice } from '#rules/roles';
import { tripListQuery } from '#rules/schemas/trackingSchemas';
import Chips from '../../components/common/Chips';
import Screen from '../../components/common/Screen';
import AppliedFilters from '../../components/tripList/AppliedFilters';
import TripBoard from '../../components/tripList/TripBoard';
import TripFilterSheet, { NO_NARROWING } from '../../components/tripList/TripFilterSheet';
import TripSearchBar from '../../components/tripList/TripSearchBar';
import { STATUS_LOOKS } from '../../components/trips/tripLooks';
import { useMember } from '../../store/sessionHooks';
import { readableColumn, tw } from '../../styles/theme';

const DRIVER_VIEWS = [
  { value: 'all', label: 'All', filter: {} },
  ...Object.entries(STATUS_LOOKS).map(([status, { text }]) => ({ value: status, label: text, filter: { status } })),
];
const UNASSIGNED_VIEW = { value: 'unassigned', label: 'Unassigned', filter: { unassigned: true } };
const OFFICE_VIEWS = [DRIVER_VIEWS[0], UNASSIGNED_VIEW, ...DRIVER_VIEWS.slice(1)];

/** Leaves out what is blank, and a day that is half typed or out of order. */
function checkFilters(entered) {
  const given = Object.entries(entered).filter(([, value]) => value);
  const faults = tripListQuery.safeParse(Object.fromEntries(given)).error?.issues ?? [];
  const faultAt = (name) => faults.find(({ path }) => path[0] === name)?.message;
  return { valid: Object.fromEntries(given.filter(([name]) => !faultAt(name))), faultAt };
}

export default function TripListScreen({ navigation, route }) {
  const inOffice = isOffice(useMember());
  const views = inOffice ? OFFICE_VIEWS : DRIVER_VIEWS;
  const view = views.find(({ value }) => value === route.params?.view) ?? views[0];
  const [search, setSearch] = useState('');
  const [narrowing, setNarrowing] = useState(NO_NARROWING);
  const [isFiltering, setIsFiltering] = useState(false);

  const { valid, faultAt } = useMemo(() => checkFilters({ ...narrowing, q: search.trim() }), [narrowing, search]);
  // The field and the chips answer first, and the list follows.
  const filters = useDeferredValue(useMemo(() => ({ ...valid, ...view.filter }), [valid, view]));

  const newTrip = { icon: 'plus', label: 'New trip', onPress: () => navigation.navigate('TripEditor') };
  return (
    <Screen title="Trips" action={inOffice && newTrip}>
      <View style={tw`border-b border-line bg-white`}>
        <View style={[readableColumn, tw`gap-1 pb-1`]}>
          <TripSearchBar value={search} onChange={setSearch} onFilter={() => setIsFiltering(true)} />
          <Chips
            isScrolling
            label="Status"
            options={views}
            value={view.value}
            onChange={(value) => navigation.setParams({ view: value })}
          />
          <AppliedFilters {...valid} onClear={() => setNarrowing(NO_NARROWING)} />
        </View>
      </View>
      <TripBoard filters={filters} />
      <TripFilterSheet
        visible={isFiltering}
        onClose={() => setIsFiltering(false)}
        value={narrowing}
        onChange={setNarrowing}
        canChooseDriver={inOffice}
        faultAt={faultAt}
      />
    </Screen>
  );
}
