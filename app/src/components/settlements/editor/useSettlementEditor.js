import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { indexById, pick } from '#rules/objects';
import { invalidFields } from '#rules/Refusal';
import { newSettlementSchema, settlementEditSchema } from '#rules/schemas/settlementSchemas';
import { settlementSheet } from '#rules/settlementSheet';
import { client } from '../../../store/client';
import { createRecord } from '../../../store/createRecord';
import { useCachedRecord } from '../../../store/recordHooks';
import { useServerData } from '../../../store/serverHooks';
import { useNewId } from '../../../utils/useNewId';
import { usePayWeeks } from '../../../utils/usePayWeeks';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { periodFaults } from '../periodFaults';
import { useOwnLatestWeek } from './useOwnLatestWeek';

const HEADING = ['driver_id', 'period_start', 'period_end'];
const TOPICS = ['ledger', 'settlement', 'trip', 'document'];

/**
 * The editor's form, with the `sheet` of lines and totals that it comes to. Without a `settlement` it drafts one, for
 * the pay week of `day` or else for last week.
 */
export function useSettlementEditor(settlement, { driverId, day }) {
  const navigation = useNavigation();
  const newId = useNewId();
  const { lastWeek, weekOf } = usePayWeeks();
  const [seenVersion, setSeenVersion] = useState(settlement?.version);
  const isNew = !settlement;
  // A save whose reply was lost has made the draft all the same, and saving again must then edit it.
  const created = useCachedRecord('settlements', newId);
  const storedId = (settlement ?? created)?.id;

  const form = useSchemaForm({
    schema: isNew ? newSettlementSchema : settlementEditSchema,
    defaultValues: {
      ...(isNew ? { driver_id: driverId ?? null, ...(day ? weekOf(day) : lastWeek) } : pick(settlement, HEADING)),
      note: '',
      ticks: {},
      typed: [],
    },
    onSubmit: save,
  });
  const [driver_id, period_start, period_end, ticks, typed] = useWatch({
    control: form.control,
    name: [...HEADING, 'ticks', 'typed'],
  });
  const periodFault = periodFaults({ period_start, period_end });
  const isAskable = Boolean(driver_id) && !periodFault;
  const candidates = useServerData(isAskable ? '/settlements/candidates' : null, {
    params: { driver_id, period_start, period_end, settlement_id: storedId },
    topics: TOPICS,
    gcTime: 0,
  });
  useOwnLatestWeek(form, candidates.data, isNew);
  const sheet = useMemo(
    () => candidates.data && settlementSheet(candidates.data, { ticks, typed, isNew }),
    [candidates.data, ticks, typed, isNew],
  );

  async function save(values, leave) {
    if (periodFault) throw invalidFields(periodFault);
    if (!sheet) throw candidates.error ?? new Error('The lines are still loading. Try again in a moment.');
    if (sheet.fault) throw new Error(sheet.fault);
    const body = { ...values, ...sheet.lines };
    const { id, version } = await client.workspace.save('settlements', (api) =>
      storedId
        ? api.patch(`/settlements/${storedId}`, { ...body, version: seenVersion })
        : createRecord(api, '/settlements', { ...body, id: newId }, (path) => api.patch(path, body)),
    );
    if (isNew) return leave(() => navigation.replace('SettlementDetail', { id }));
    setSeenVersion(version);
    leave(navigation.goBack);
  }

  const change = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const tick = (lines, isTicked) =>
    change('ticks', { ...ticks, ...Object.fromEntries(lines.map(({ id }) => [id, isTicked])) });

  return {
    form,
    periodFault,
    isAskable,
    candidates,
    sheet,
    tick,
    putLine(line) {
      change('typed', Object.values({ ...indexById(typed), [line.id]: line }));
      tick([line], true);
    },
    isOvertaken: settlement?.version !== seenVersion && !form.formState.isSubmitting,
    catchUp() {
      setSeenVersion(settlement.version);
      form.clearErrors();
    },
  };
}
