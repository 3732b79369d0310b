import { useState } from 'react';
import { IMPORT_KINDS } from '#rules/imports/importTerms';
import { isAdmin } from '#rules/roles';
import { client } from '../../store/client';
import { useServerData } from '../../store/serverHooks';
import { useMember } from '../../store/sessionHooks';
import { useAction } from '../../utils/useAction';
import Card from '../common/Card';
import KindToggles from './KindToggles';

/** Which of a driver's fuel-card and toll charges come off their pay. Each tick is saved at once. */
export default function ChargedKindsCard({ driverId }) {
  const member = useMember();
  const path = `/members/${driverId}/charged-kinds`;
  const { data, refetch } = useServerData(path, { topics: ['ledger'] });
  const [saving, setSaving] = useState(null);
  const [save] = useAction(async (kinds) => {
    setSaving(kinds);
    await client.workspace.api
      .put(path, { kinds })
      .then(refetch)
      .finally(() => setSaving(null));
  });
  if (!data) return null;

  return (
    <Card title="Fuel-card and toll imports">
      <KindToggles
        label="The driver pays for"
        hint={data.kinds ? 'The company pays for the rest.' : 'Not set yet: the first import will ask.'}
        value={saving ?? data.kinds ?? IMPORT_KINDS}
        onChange={save}
        disabled={!isAdmin(member)}
      />
    </Card>
  );
}
