import { memo } from 'react';
import ChipChoice from '../forms/ChipChoice';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';
import Disclosure from './Disclosure';
import { STOP_TYPE_OPTIONS } from './stopTypeOptions';

function StopExtras({ form, path }) {
  return (
    <Disclosure form={form} names={[`${path}.notes`, `${path}.to_day`]} title="Notes, type and closing day">
      <Field form={form} name={`${path}.notes`} label="Notes" placeholder="Door, contact, pickup number" multiline />
      <Field form={form} name={`${path}.type`} as={ChipChoice} label="Type" options={STOP_TYPE_OPTIONS} />
      <Field
        form={form}
        name={`${path}.to_day`}
        as={DateBox}
        label="Closing day"
        hint="For a window that runs past midnight."
        isClearable
      />
    </Disclosure>
  );
}

export default memo(StopExtras);
