import { useFormGuard } from '../../utils/useLeaveGuard';
import Screen from '../common/Screen';
import Scroller from '../common/Scroller';
import SubmitBar from './SubmitBar';

/** A screen of fields with its save button at the bottom, under `summary`. Leaving it changed asks first. */
export default function FormScreen({ form, submitTitle, summary, isGuarded, children, ...screen }) {
  useFormGuard(form, isGuarded);
  const footer = (
    <>
      {summary}
      <SubmitBar form={form} title={submitTitle} />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <Scroller>{children}</Scroller>
    </Screen>
  );
}
