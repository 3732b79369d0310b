import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import MoneySummary from '../common/MoneySummary';
import Notice from '../common/Notice';
import OptionRow from '../common/OptionRow';
import ValueLine from '../common/ValueLine';
import { chargeCount } from './chargeCount';
import KindToggles from './KindToggles';

const PARTS = {
  to_charge: 'To charge now',
  duplicate: 'Imported before',
  unmatched: 'No driver yet',
  left_out: 'Left out or paid by the company',
};

/** The file's total and where it goes, with the choices that apply to the whole file. */
export default function ImportSummary({ draft }) {
  const { preview, review, choices, choose, editColumns, reread } = draft;
  const { totals, kinds } = review;
  const { columns, pass_on_rebates } = preview.reading;
  const keepKinds = (kept) => choose({ left_out_kinds: kinds.filter((kind) => !kept.includes(kind)) });

  return (
    <View style={tw`gap-3`}>
      {preview.notices.map(({ field, message }) => (
        <Notice key={message} tone="amber" text={message} action={field && { title: 'Change', onPress: editColumns }} />
      ))}
      {review.drivers.some(({ driver_id }) => !preview.charged_kinds[driver_id]) && (
        <Notice text="This is the first import for some drivers. Check below what each pays for." />
      )}
      <Card>
        <MoneySummary
          label="Charges in this file"
          amount={totals.total}
          detail={`Read from “${[columns.amount, columns.fees].filter(Boolean).join('” plus “')}”`}
        />
        {Object.entries(PARTS)
          .filter(([part]) => part === 'to_charge' || totals[part].count > 0)
          .map(([part, label]) => (
            <ValueLine
              key={part}
              label={label}
              detail={chargeCount(totals[part].count)}
              value={formatMoney(totals[part].amount)}
            />
          ))}
        {kinds.length > 1 && (
          <KindToggles
            label="Kinds to import"
            hint="What you leave out stays out if a later file repeats it."
            kinds={kinds}
            value={kinds.filter((kind) => !choices.left_out_kinds.includes(kind))}
            onChange={keepKinds}
          />
        )}
        {Boolean(columns.rebate) && (
          <OptionRow
            role="checkbox"
            label="Pass rebates on"
            detail="Credits each rebate to the driver"
            isChosen={pass_on_rebates}
            onPress={() => reread({ pass_on_rebates: !pass_on_rebates })}
          />
        )}
        <Button variant="link" icon="table-column" title="Check the columns" onPress={editColumns} />
      </Card>
    </View>
  );
}
