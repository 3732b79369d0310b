import { useState } from 'react';
import { formatCount } from '#rules/money';
import Button from '../common/Button';

const STEP = 100;

/** Draws the `first` few of `records` and the rest on request, since a settlement may have 2,000 lines. */
export default function ShowMore({ records, first = 20, children: draw }) {
  const [count, setCount] = useState(first);
  const hidden = records.length - count;
  const title = hidden > STEP ? `Show ${STEP} more of ${formatCount(hidden)}` : `Show ${hidden} more`;
  return (
    <>
      {records.slice(0, count).map(draw)}
      {hidden > 0 && <Button variant="link" title={title} onPress={() => setCount(count + STEP)} />}
    </>
  );
}
