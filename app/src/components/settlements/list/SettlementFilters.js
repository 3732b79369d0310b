import { useState } from 'react';
import { View } from 'react-native';
import { counted } from '#rules/counted';
import { SETTLEMENT_STATUSES, STATUS_LABELS } from '#rules/settlementStatus';
import { useCollection } from '../../../store/recordHooks';
import { tw } from '../../../styles/theme';
import Button from '../../common/Button';
import Chips from '../../common/Chips';
import Notice from '../../common/Notice';
import Text from '../../common/Text';
import ChoiceSheet from '../../forms/ChoiceSheet';
import { useDriverOptions } from '../../forms/useDriverOptions';

const ALL_DRIVERS = { value: undefined, label: 'All drivers' };

function DriverFilter({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const payees = useDriverOptions();
  if (payees.length < 2) return null;
  const { label } = payees.find((payee) => payee.value === value) ?? ALL_DRIVERS;
  return (
    <>
      <Button
        variant="link"
        icon="account-filter-outline"
        title={label}
        label={`Driver: ${label}`}
        onPress={() => setIsOpen(true)}
        style={tw`shrink`}
      />
      <ChoiceSheet
        visible={isOpen}
        title="Driver"
        options={[ALL_DRIVERS, ...payees]}
        value={value}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default function SettlementFilters({ filters, onChange, isForOffice }) {
  const disputes = useCollection('settlements').filter(({ status }) => status === 'disputed').length;
  const statuses = SETTLEMENT_STATUSES.filter((status) => isForOffice || status !== 'draft');
  const options = [{ label: 'All' }, ...statuses.map((value) => ({ value, label: STATUS_LABELS[value] }))];
  return (
    <View>
      {isForOffice && disputes > 0 && (
        <Notice
          tone="red"
          text={`${counted(disputes, 'dispute')} to answer`}
          action={{ title: 'Show', onPress: () => onChange({ status: 'disputed' }) }}
        />
      )}
      <View style={tw`min-h-10 flex-row items-center justify-between gap-4`}>
        <Text variant="heading" role="heading">
          History
        </Text>
        {isForOffice && (
          <DriverFilter value={filters.driver_id} onChange={(driver_id) => onChange({ ...filters, driver_id })} />
        )}
      </View>
      <View style={tw`-mx-4`}>
        <Chips
          isScrolling
          label="Status"
          options={options}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </View>
    </View>
  );
}
