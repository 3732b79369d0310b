import { useController } from 'react-hook-form';
import TextBox from './TextBox';

/** Binds an input to a field of a `useSchemaForm` form. An input takes `label`, `value`, `onChange` and `error`. */
export default function Field({ form, name, as: Input = TextBox, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Input
      value={field.value}
      onChange={field.onChange}
      inputRef={field.ref}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
