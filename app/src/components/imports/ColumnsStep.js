import { useState } from 'react';
import { COLUMN_LABELS, DATE_ORDERS, DECIMAL_MARKS, IMPORT_KINDS, NEEDED_COLUMNS } from '#rules/imports/importTerms';
import { KIND_LABELS } from '#rules/items';
import { pick } from '#rules/objects';
import Button from '../common/Button';
import Card from '../common/Card';
import Scroller from '../common/Scroller';
import ChipChoice from '../forms/ChipChoice';
import Select from '../forms/Select';
import ImportSteps from './ImportSteps';

const MAIN_COLUMNS = [...NEEDED_COLUMNS, 'card', 'driver', 'unit'];
const NO_COLUMN = { value: null, label: 'Not in this file' };

// The first two are offered only where the file leaves them in doubt.
const CHOICES = {
  date_order: { label: 'Dates', labels: DATE_ORDERS },
  decimal_mark: { label: 'Decimal mark', labels: DECIMAL_MARKS },
  usual_kind: { label: 'A row that names no product is', labels: pick(KIND_LABELS, IMPORT_KINDS) },
};

export default function ColumnsStep({ preview: { headers, reading, questions, notices }, answers, onAnswer }) {
  const [showsAll, setShowsAll] = useState(false);
  const columns = { ...reading.columns, ...answers.columns };
  const options = headers.map(({ name, example }) => ({ value: name, label: name, detail: example }));
  const questionOn = (field) => questions.find((question) => question.field === field)?.message;
  const isInDoubt = (field) => [...questions, ...notices].some((remark) => remark.field === field);
  const roles = Object.keys(COLUMN_LABELS).filter((role) => showsAll || MAIN_COLUMNS.includes(role) || role in columns);
  const choices = Object.entries(CHOICES).filter(([field]) => field === 'usual_kind' || isInDoubt(field));

  return (
    <Scroller>
      <ImportSteps step="columns" />
      <Card title="How to read the rows">
        {choices.map(([field, { label, labels }]) => (
          <ChipChoice
            key={field}
            label={label}
            options={Object.entries(labels).map(([value, text]) => ({ value, label: text }))}
            value={answers[field] ?? reading[field]}
            error={!answers[field] && questionOn(field)}
            onChange={(value) => onAnswer({ [field]: value })}
          />
        ))}
      </Card>
      <Card title="Which column is which">
        {roles.map((role) => (
          <Select
            key={role}
            label={COLUMN_LABELS[role]}
            options={NEEDED_COLUMNS.includes(role) ? options : [NO_COLUMN, ...options]}
            value={columns[role] ?? null}
            error={!columns[role] && questionOn(`columns.${role}`)}
            onChange={(name) => onAnswer({ columns: { ...answers.columns, [role]: name } })}
          />
        ))}
        {!showsAll && <Button variant="link" title="Show more columns" onPress={() => setShowsAll(true)} />}
      </Card>
    </Scroller>
  );
}
