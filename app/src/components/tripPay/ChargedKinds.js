import { IMPORT_KINDS } from '#rules/imports/importTerms';
import { KIND_LABELS } from '#rules/items';
import { toggled } from '#rules/objects';
import { client } from '../../store/client';
import { useServerData } from '../../store/serverHooks';
import { useAction } from '../../utils/useAction';
import Card from '../common/Card';
import OptionRow from '../common/OptionRow';
import Pending from '../common/Pending';
import Text from '../common/Text';

/** Which kinds of imported charge come out of a driver's pay. Each tick is saved as it is made. */
export default function ChargedKinds({ driver }) {
  const path = `/members/${driver.id}/charged-kinds`;
  const { data, error, refetch } = useServerData(path);
  const charged = data?.kinds ?? IMPORT_KINDS;
  const [toggle, isSaving] = useAction(async (kind) => {
    await client.workspace.api.put(path, { kinds: toggled(charged, kind) });
    await refetch();
  });
  return (
    <Card title="Deduct from pay">
      <Text variant="caption">These apply to imported fuel-card and toll files, and are saved as you tick them.</Text>
      {!data && <Pending error={error} refetch={refetch} />}
      {data &&
        IMPORT_KINDS.map((kind) => (
          <OptionRow
            key={kind}
            role="checkbox"
            label={KIND_LABELS[kind]}
            isChosen={charged.includes(kind)}
            disabled={isSaving}
            onPress={() => toggle(kind)}
          />
        ))}
    </Card>
  );
}
