import { useNavigation } from '@react-navigation/native';
import { counted } from '#rules/counted';
import { useFirstItems } from '../../store/ledgerHooks';
import Notice from '../common/Notice';

const OPEN = { status: 'claimed' };

/** For the office: no settlement takes a claim until someone has answered it. */
export default function OpenClaimsNotice() {
  const navigation = useNavigation();
  const { data } = useFirstItems(OPEN);
  if (!data?.items.length) return null;
  return (
    <Notice
      tone="amber"
      text={`${data.next ? 'Over ' : ''}${counted(data.items.length, 'claim')} to answer`}
      action={{ title: 'Answer', onPress: () => navigation.navigate('ItemList', { title: 'Open claims', ...OPEN }) }}
    />
  );
}
