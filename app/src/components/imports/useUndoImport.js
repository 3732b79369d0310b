import { transferTimeout } from '../../services/files/fileTransfer';
import { client } from '../../store/client';
import { askToConfirm } from '../../utils/askToConfirm';
import { showDone } from '../../utils/toasts';
import { useAction } from '../../utils/useAction';
import { chargeCount } from './chargeCount';

export function useUndoImport(record, onUndone) {
  return useAction(async () => {
    const isSure = await askToConfirm({
      title: 'Undo this import?',
      message: `This removes ${chargeCount(record.item_count)}, with any edits. You can import the file again.`,
      confirmLabel: 'Undo import',
      icon: 'undo',
      isDestructive: true,
    });
    if (!isSure) return;
    await client.workspace.api.delete(`/imports/${record.id}`, undefined, { timeout: transferTimeout(0) });
    showDone('Import undone');
    await onUndone();
  });
}
