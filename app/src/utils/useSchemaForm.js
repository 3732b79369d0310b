import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { dismissQuestion } from './askToConfirm';

/**
 * A react-hook-form form, checked by the schema that the server uses. `onSubmit` gets the parsed values. If it throws,
 * the messages appear at their fields and what was typed stays. It also gets `leave(navigate)`, for going on
 * once it has saved with no question about the changes.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSaving = useRef(false);
  const isLeaving = useRef(false);
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => {
      isOnScreen.current = false;
    };
  }, []);

  // Back may have been tapped during a slow save: its question is moot now, and if it was answered the screen is gone.
  function leave(navigate) {
    if (!isOnScreen.current) return;
    isLeaving.current = true;
    dismissQuestion();
    navigate();
  }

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
        await onSubmit(values, leave);
      } catch (error) {
        showRefusal(error);
      }
    })();
    isSaving.current = false;
  }

  return { ...form, submit, isSaving, isLeaving };
}
