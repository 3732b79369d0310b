import { Refusal } from '#rules/Refusal';
import { loadSettlements, readSettlement, settlementToChange } from '../services/settlements/settlementReader.js';
import { takingTurns } from '../services/settlements/takingTurns.js';
import { takeAction } from '../services/settlements/transitions.js';

export const actOnSettlement = (action) =>
  takingTurns(async (request) => {
    const { db, member, params, body } = request;
    await takeAction(request, await settlementToChange(db, member, params.id), action, body);
    return readSettlement(db, member, params.id);
  });

/** One settlement that cannot move does not hold up the rest: it is listed in `refused`, with the reason. */
export const actOnSelection = (action) =>
  takingTurns(async (request) => {
    const { db, member } = request;
    const { settlements, ...input } = request.body;
    const [movedIds, refused] = [[], []];
    for (const { id, version } of settlements) {
      try {
        await takeAction(request, await settlementToChange(db, member, id), action, { ...input, version });
        movedIds.push(id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ id, error });
      }
    }
    return { items: await loadSettlements(db, movedIds), next: null, refused };
  });
