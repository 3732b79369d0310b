import { dayOf } from '#rules/days';
import { paymentSchema } from '#rules/schemas/settlementSchemas';
import { useSchemaForm } from '../../utils/useSchemaForm';
import MoneySummary from '../common/MoneySummary';
import Sheet from '../common/Sheet';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';
import SubmitBar from '../forms/SubmitBar';

/** Confirms a payment, and hands its date and reference to `onPay`. */
export default function PaymentSheet({ amount, payee, detail, onPay, ...sheet }) {
  const form = useSchemaForm({
    schema: paymentSchema,
    defaultValues: { paid_on: dayOf(new Date()), reference: '' },
    async onSubmit(payment) {
      await onPay(payment);
      form.reset();
      sheet.onClose();
    },
  });
  return (
    <Sheet {...sheet} title="Mark paid" footer={<SubmitBar form={form} title="Confirm payment" />}>
      <MoneySummary label={`Due to ${payee}`} amount={amount} detail={detail} />
      <Field form={form} name="paid_on" as={DateBox} label="Date paid" />
      <Field form={form} name="reference" label="Reference" hint="Optional: a check or transfer number" />
    </Sheet>
  );
}
