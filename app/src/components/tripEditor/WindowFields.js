import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { parseClockTime } from '#rules/clockTime';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';
import DayChoice from './DayChoice';
import { zoneName } from './zoneOptions';

function TimeField({ form, name, ...props }) {
  function tidy() {
    const time = parseClockTime(form.getValues(name) ?? '');
    if (time) form.setValue(name, time);
  }
  return <Field form={form} name={name} inputMode="numeric" onBlur={tidy} {...props} />;
}

/** A stop's appointment. Days are tapped and times typed, which takes a third of the taps of a phone's pickers. */
function WindowFields({ form, index, zone }) {
  const path = `stops.${index}`;
  const previousDay = useWatch({ control: form.control, name: `stops.${Math.max(0, index - 1)}.from_day` });
  const inZone = zone ? ` (${zoneName(zone)})` : '';

  /** Later stops that have no time yet move along with this one. */
  function changeDay(day) {
    form.getValues('stops').forEach((stop, other) => {
      const follows = day && other > index && !stop.appt_from && stop.from_day < day;
      if (other === index || follows) form.setValue(`stops.${other}.from_day`, day);
    });
    form.clearErrors(`${path}.from_day`);
  }

  const goToNextStop = () => form.setFocus(`stops.${index + 1}.address`);
  return (
    <>
      <FieldRow>
        <TimeField
          form={form}
          name={`${path}.appt_from`}
          label={`Opens${inZone}`}
          aria-label="Opens"
          placeholder="Like 1430"
          onSubmitEditing={goToNextStop}
        />
        <TimeField
          form={form}
          name={`${path}.appt_to`}
          label="Closes"
          placeholder="Same time"
          onSubmitEditing={goToNextStop}
        />
      </FieldRow>
      <Field
        form={form}
        name={`${path}.from_day`}
        as={DayChoice}
        firstDay={index > 0 ? previousDay : null}
        onChange={changeDay}
      />
    </>
  );
}

export default memo(WindowFields);
