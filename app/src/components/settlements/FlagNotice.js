import Notice from '../common/Notice';

const FLAGS_SHOWN = 6;

export default function FlagNotice({ flags }) {
  if (flags.length === 0) return null;
  const messages = flags.slice(0, FLAGS_SHOWN).map(({ message }) => message);
  if (flags.length > FLAGS_SHOWN) messages.push(`and ${flags.length - FLAGS_SHOWN} more to check`);
  return <Notice tone="amber" icon="flag" text={messages.join('\n')} />;
}
