import { get, useFormState } from 'react-hook-form';

/** Whether any of a form's fields has an error. */
export function useHasError(form, names) {
  const { errors } = useFormState({ control: form.control, name: names });
  return names.some((name) => get(errors, name));
}
