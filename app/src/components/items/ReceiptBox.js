import PagesBox from '../files/PagesBox';

/** A form input whose value is one storage key, or null. */
export default function ReceiptBox({ value, onChange, ...box }) {
  return (
    <PagesBox
      {...box}
      limit={1}
      addTitle="Add receipt"
      value={value ? [value] : []}
      onChange={([key = null]) => onChange(key)}
    />
  );
}
