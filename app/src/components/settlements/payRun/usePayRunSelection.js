import { useCallback, useState } from 'react';
import { counted } from '#rules/counted';
import { pick } from '#rules/objects';
import { actionFault } from '#rules/settlementStatus';
import { useMember } from '../../../store/sessionHooks';
import { saveMany } from '../../../store/settlementHooks';
import { showDone, showError } from '../../../utils/toasts';

const DONE_WORDS = { issue: 'issued', approve: 'approved', pay: 'marked paid' };

/** Which of `settlements` are ticked, and acting on them. A tick outlasts an action, so the next one can follow. */
export function usePayRunSelection(settlements) {
  const member = useMember();
  const [ticks, setTicks] = useState({});
  const [refusals, setRefusals] = useState({});
  const selected = settlements.filter(({ id }) => ticks[id]);

  async function act(action, chosen, payment) {
    const body = { ...payment, settlements: chosen.map((settlement) => pick(settlement, ['id', 'version'])) };
    const { items, refused } = await saveMany(`/settlements/${action}`, body);
    setRefusals(Object.fromEntries(refused.map(({ id, error }) => [id, error.message])));
    const message = `${counted(items.length, 'settlement')} ${DONE_WORDS[action]}`;
    if (refused.length === 0) showDone(message);
    else showError({ message: `${message}, ${refused.length} refused. See the reasons in red.` });
  }

  return {
    ticks,
    selected,
    refusals,
    act,
    readyFor: (action) => selected.filter((settlement) => !actionFault(member, settlement, action)),
    select: (chosen) => setTicks(Object.fromEntries(chosen.map(({ id }) => [id, true]))),
    toggle: useCallback((id) => setTicks((before) => ({ ...before, [id]: !before[id] })), []),
  };
}
