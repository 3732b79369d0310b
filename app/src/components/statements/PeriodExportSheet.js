import { useWatch } from 'react-hook-form';
import { exportPeriods } from '#rules/exportPeriods';
import { isOffice } from '#rules/roles';
import { EXPORT_ROWS, periodExportSchema } from '#rules/schemas/statementSchemas';
import { periodFilename } from '#rules/statementNames';
import { shareDownload } from '../../services/sharing';
import { client } from '../../store/client';
import { useCompany, useMember } from '../../store/sessionHooks';
import { useToday } from '../../utils/useNow';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Chips from '../common/Chips';
import Sheet from '../common/Sheet';
import ChipChoice from '../forms/ChipChoice';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';
import Select from '../forms/Select';
import SubmitBar from '../forms/SubmitBar';
import { useDriverOptions } from '../forms/useDriverOptions';

const ROW_OPTIONS = Object.entries(EXPORT_ROWS).map(([value, label]) => ({ value, label }));

export default function PeriodExportSheet({ visible, onClose }) {
  const member = useMember();
  const drivers = useDriverOptions();
  const periods = exportPeriods(useToday(), useCompany().pay_week_starts_on);
  const form = useSchemaForm({
    schema: periodExportSchema,
    defaultValues: { ...periods['Last pay week'], by: 'settlement', driver_id: null },
    async onSubmit(query) {
      await shareDownload(client.workspace, '/statements.csv', periodFilename(query), query);
      onClose();
    },
  });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const names = Object.keys(periods);

  return (
    <Sheet
      visible={visible}
      title="Export settlements"
      onClose={onClose}
      footer={<SubmitBar form={form} title="Export CSV" />}
    >
      <Chips
        label="Period"
        options={names.map((name) => ({ value: name, label: name }))}
        value={names.find((name) => periods[name].from === from && periods[name].to === to)}
        onChange={(name) => form.reset({ ...form.getValues(), ...periods[name] })}
      />
      <Field form={form} name="from" as={DateBox} label="From" />
      <Field
        form={form}
        name="to"
        as={DateBox}
        label="To"
        hint="Takes the settlements that end on these days, except drafts."
      />
      {isOffice(member) && drivers.length > 1 && (
        <Field
          form={form}
          name="driver_id"
          as={Select}
          label="Driver"
          options={[{ value: null, label: 'All drivers' }, ...drivers]}
        />
      )}
      <Field form={form} name="by" as={ChipChoice} label="Detail" options={ROW_OPTIONS} />
    </Sheet>
  );
}
