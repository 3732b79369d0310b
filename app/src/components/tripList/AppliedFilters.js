import { formatDay } from '#rules/days';
import { useMemberName } from '../../store/recordHooks';
import { tw } from '../../styles/theme';
import Notice from '../common/Notice';

export default function AppliedFilters({ driver_id, from, to, onClear }) {
  const driverName = useMemberName(driver_id);
  const parts = [driverName, from && `from ${formatDay(from)}`, to && `to ${formatDay(to)}`].filter(Boolean);
  if (parts.length === 0) return null;
  return (
    <Notice
      icon="tune-variant"
      text={`Only ${parts.join(' · ')}`}
      action={{ title: 'Clear', onPress: onClear }}
      style={tw`mx-4 mb-2`}
    />
  );
}
