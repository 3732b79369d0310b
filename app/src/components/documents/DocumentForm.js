import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { DOCUMENT_LABELS } from '#rules/documents';
import { documentFormSchema } from '#rules/schemas/documentSchemas';
import { useSchemaForm } from '../../utils/useSchemaForm';
import PagesBox from '../files/PagesBox';
import ChipChoice from '../forms/ChipChoice';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';
import FormScreen from '../forms/FormScreen';
import OwnerFields from './OwnerFields';

const TRIP_TYPES = ['pod', 'bol', 'other'];

const optionsOf = (types) => types.map((value) => ({ value, label: DOCUMENT_LABELS[value] }));

/** `pages` are the keys of files just picked, and `details` what is known so far. A trip's paperwork needs only a type. */
export default function DocumentForm({ pages, details, isForTrip, onSave, ...screen }) {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: documentFormSchema,
    defaultValues: { storage_keys: [], ...details },
    async onSubmit(values, leave) {
      await onSave(values);
      leave(navigation.goBack);
    },
  });

  // The pages count as a change, so that leaving asks before it drops them.
  const { setValue } = form;
  useEffect(() => {
    if (pages) setValue('storage_keys', pages.split(','), { shouldDirty: true });
  }, [setValue, pages]);

  return (
    <FormScreen form={form} submitTitle="Save document" {...screen}>
      <Field
        form={form}
        name="storage_keys"
        as={PagesBox}
        label="Pages"
        hint="Several pages are joined into one PDF."
      />
      <Field
        form={form}
        name="doc_type"
        as={ChipChoice}
        label="Type"
        options={optionsOf(isForTrip ? TRIP_TYPES : Object.keys(DOCUMENT_LABELS))}
      />
      {!isForTrip && (
        <>
          <OwnerFields form={form} />
          <Field
            form={form}
            name="expiry"
            as={DateBox}
            label="Expiry date"
            hint="Optional. Reminders come 30, 7 and 0 days before."
          />
        </>
      )}
    </FormScreen>
  );
}
