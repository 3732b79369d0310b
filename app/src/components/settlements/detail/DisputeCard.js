import Card from '../../common/Card';
import MoneyLine from '../MoneyLine';
import ShowMore from '../ShowMore';
import Quote from './Quote';

/** The open dispute, if there is one: the driver's words and the lines that they pointed at. */
export default function DisputeCard({ settlement }) {
  if (settlement.status !== 'disputed') return null;
  const { member_name, note, lines } = settlement.history.findLast(({ action }) => action === 'dispute');
  return (
    <Card title="In dispute">
      <Quote tone="red" by={member_name} note={note} />
      <ShowMore records={lines} first={8}>
        {({ id, ...line }) => <MoneyLine key={id} {...line} />}
      </ShowMore>
    </Card>
  );
}
