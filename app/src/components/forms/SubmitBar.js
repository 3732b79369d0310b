import { useFormState } from 'react-hook-form';
import Button from '../common/Button';
import Notice from '../common/Notice';

const RETRYABLE = ['unreachable', 'timed_out'];

/** A form's main button, under the reason that its last save failed. */
export default function SubmitBar({ form, title = 'Save', ...button }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const refusal = errors.root?.refusal;
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  return (
    <>
      {refusal && <Notice tone="red" text={refusal.message} />}
      {hasFieldErrors && !refusal && <Notice tone="red" text="Check what is marked in red." />}
      <Button
        isLarge
        title={RETRYABLE.includes(refusal?.type) ? 'Retry' : title}
        isBusy={isSubmitting}
        onPress={form.submit}
        {...button}
      />
    </>
  );
}
