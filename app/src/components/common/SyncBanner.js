import { useNavigation, useRoute } from '@react-navigation/native';
import { counted } from '#rules/counted';
import { useIsOffline, useOutbox } from '../../store/sessionHooks';
import { readableColumn, tw } from '../../styles/theme';
import Notice from './Notice';

/** Says when work was refused, or is waiting for a connection. */
export default function SyncBanner() {
  const navigation = useNavigation();
  const isOnNotSent = useRoute().name === 'NotSent';
  const isOffline = useIsOffline();
  const waitingCount = useOutbox(({ waiting }) => waiting.length);
  const notSentCount = useOutbox(({ notSent }) => notSent.length);
  const style = [readableColumn, tw`rounded-none px-4`];

  if (notSentCount > 0 && !isOnNotSent) {
    const action = { title: 'See why', onPress: () => navigation.navigate('NotSent') };
    return <Notice tone="red" text={`${notSentCount} not sent`} action={action} style={style} />;
  }
  if (!isOffline) return null;
  const text =
    waitingCount > 0
      ? `Offline. ${counted(waitingCount, 'update')} saved here, to send later.`
      : 'Offline. Showing what is saved here.';
  return <Notice tone="amber" icon="cloud-off-outline" text={text} style={style} />;
}
