import { Refusal } from '#rules/Refusal';
import { loadSettlements, readSettlement, settlementToChange } from '../services/settlements/settlementReader.js';
import { inTurns, takingTurns } from '../services/settlements/takingTurns.js';
import { takeAction } from '../services/settlements/transitions.js';

export const actOnSettlement = (action) =>
  takingTurns(async (request) => {
    const { db, member, params, body } = request;
    await takeAction(request, await settlementToChange(db, member, params.id), action, body);
    return readSettlement(db, member, params.id);
  });

async function moveEach(request, action, chosen) {
  const { db, member, body } = request;
  const [movedIds, refused] = [[], []];
  for (const { id, version } of chosen) {
    try {
      await takeAction(request, await settlementToChange(db, member, id), action, { ...body, version });
      movedIds.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ id, error });
    }
  }
  return { items: await loadSettlements(db, movedIds), refused };
}

/** One settlement that cannot move does not hold up the rest: it is listed in `refused`, with the reason. */
export const actOnSelection = (action) => async (request) => {
  const turns = await inTurns(request, request.body.settlements, (turn, chosen) => moveEach(turn, action, chosen));
  return { items: turns.flatMap(({ items }) => items), next: null, refused: turns.flatMap(({ refused }) => refused) };
};
