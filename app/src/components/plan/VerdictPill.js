import { VERDICT_LABELS } from '#rules/plan';
import Pill from '../common/Pill';
import { VERDICT_TONES } from './planLooks';

export default function VerdictPill({ verdict }) {
  return verdict ? <Pill tone={VERDICT_TONES[verdict]} text={VERDICT_LABELS[verdict]} /> : null;
}
