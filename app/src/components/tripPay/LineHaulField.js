import Field from '../forms/Field';

export default function LineHaulField({ form }) {
  return (
    <Field
      form={form}
      name="line_haul"
      label="Line haul ($)"
      aria-label="Line haul"
      inputMode="decimal"
      hint="What the load pays the company"
    />
  );
}
