import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { counted } from '#rules/counted';
import { LIMITS } from '#rules/limits';
import { periodSchema } from '#rules/schemas/settlementSchemas';
import { compareNames } from '#rules/sorting';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import SubmitBar from '../../components/forms/SubmitBar';
import OpenClaimsNotice from '../../components/items/OpenClaimsNotice';
import PayRunRow from '../../components/settlements/payRun/PayRunRow';
import PayRunSummary from '../../components/settlements/payRun/PayRunSummary';
import SelectionBar from '../../components/settlements/payRun/SelectionBar';
import { usePayRunSelection } from '../../components/settlements/payRun/usePayRunSelection';
import { periodFaults } from '../../components/settlements/periodFaults';
import PeriodFields from '../../components/settlements/PeriodFields';
import { saveMany, useSettlements } from '../../store/settlementHooks';
import { tw } from '../../styles/theme';
import { showDone } from '../../utils/toasts';
import { useIsWide } from '../../utils/useIsWide';
import { usePayWeeks } from '../../utils/usePayWeeks';
import { useSchemaForm } from '../../utils/useSchemaForm';

const HINT = 'Draft all makes a settlement for every driver with anything waiting. Running it twice changes nothing.';

const byName = (left, right) => compareNames(left.driver_name, right.driver_name);

/** Every settlement that ends in a period, by driver. All pages are fetched, so that the totals are whole. */
function useSettlementsEndingIn(from, to, isValid) {
  const params = useMemo(() => (isValid ? { from, to, limit: LIMITS.recordsPerPage } : null), [from, to, isValid]);
  const { settlements, hasMore, loadMore, ...list } = useSettlements(params);
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore]);
  const byDriver = useMemo(() => [...settlements].sort(byName), [settlements]);
  return { ...list, settlements: byDriver };
}

export default function PayRunScreen() {
  const isWide = useIsWide();
  const form = useSchemaForm({ schema: periodSchema, defaultValues: usePayWeeks().lastWeek, onSubmit: draftAll });
  const [period_start, period_end] = useWatch({ control: form.control, name: ['period_start', 'period_end'] });
  const fault = periodFaults({ period_start, period_end });
  const { settlements, isKnown, error, refetch } = useSettlementsEndingIn(period_start, period_end, !fault);
  const selection = usePayRunSelection(settlements);
  const hasRows = settlements.length > 0;

  async function draftAll(period) {
    const { items } = await saveMany('/pay-runs', period);
    if (items.length > 0) selection.select(items);
    const nobody = hasRows ? 'Nobody else has anything waiting' : 'Nobody has anything waiting for this period';
    showDone(items.length > 0 ? `${counted(items.length, 'settlement')} drafted` : nobody);
  }

  const header = (
    <View style={tw`gap-3`}>
      <Card style={tw`pb-2`}>
        <PeriodFields form={form} fault={fault} />
      </Card>
      <OpenClaimsNotice />
      {hasRows && <PayRunSummary settlements={settlements} selected={selection.selected} onSelect={selection.select} />}
    </View>
  );
  const empty =
    isKnown || fault ? (
      <BlankSlate icon="cash-multiple" title="Nothing drafted for this period" hint={HINT} />
    ) : (
      <Pending error={error} refetch={refetch} />
    );

  return (
    <Screen
      title="Pay run"
      footer={
        selection.selected.length > 0 ? (
          <SelectionBar selection={selection} />
        ) : (
          <SubmitBar form={form} title="Draft all" variant={hasRows ? 'secondary' : 'primary'} />
        )
      }
    >
      <List
        data={settlements}
        contentContainerStyle={tw`gap-2`}
        renderItem={({ item }) => (
          <PayRunRow
            settlement={item}
            isTicked={Boolean(selection.ticks[item.id])}
            refusal={selection.refusals[item.id]}
            onToggle={selection.toggle}
            isWide={isWide}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}
