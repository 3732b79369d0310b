import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form, checked by the schema that the server uses. `onSubmit` gets the parsed values. If it throws,
 * the messages appear at their fields and what was typed stays.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSaving = useRef(false);

  function showRefusal({ fields = {}, message, code }) {
    const shownFields = Object.keys(fields).filter((name) => name && form.getValues(name) !== undefined);
    shownFields.forEach((name, index) => form.setError(name, { message: fields[name] }, { shouldFocus: index === 0 }));
    if (shownFields.length === 0) form.setError('root.refusal', { type: code, message });
  }

  async function submit() {
    if (isSaving.current) return;
    isSaving.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showRefusal(error);
      }
    })();
    isSaving.current = false;
  }

  return { ...form, submit, isSaving };
}
