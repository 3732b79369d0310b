import { useUploadStatus } from '../../store/documentHooks';
import { useOutbox } from '../../store/sessionHooks';
import MoneyRow from './MoneyRow';

/** A trip's claims that are still on this device. */
export default function UnsentClaims({ tripId }) {
  const status = useUploadStatus();
  return useOutbox(({ waiting }) => waiting)
    .filter(({ kind, payload }) => kind === 'claim.add' && payload.trip_id === tripId)
    .map(({ id, payload: { memo, amount } }) => (
      <MoneyRow
        key={id}
        icon="cloud-upload-outline"
        tone="amber"
        title={memo ?? 'Claim'}
        detail={status}
        amount={amount}
        color="muted"
      />
    ));
}
