import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pick } from '#rules/objects';
import { useSchemaForm } from './useSchemaForm';

/**
 * A form that edits a record and goes back when it is saved. `save` gets only the fields that were changed, so it
 * never undoes what someone else has changed in the others meanwhile.
 */
export function useRecordForm({ schema, record, save }) {
  const navigation = useNavigation();
  const [opened] = useState(() => pick(record, Object.keys(schema.shape)));
  return useSchemaForm({
    schema,
    defaultValues: opened,
    async onSubmit(values, leave) {
      const changed = Object.keys(values).filter(
        (name) => JSON.stringify(values[name]) !== JSON.stringify(opened[name]),
      );
      await save({ ...pick(values, changed), version: record.version });
      leave(navigation.goBack);
    },
  });
}
