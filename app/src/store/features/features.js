import { chatFeature } from './chatFeature';
import { companyFeature } from './companyFeature';
import { documentFeature } from './documentFeature';
import { settlementFeature } from './settlementFeature';
import { tripFeature } from './tripFeature';

/**
 * What each part of the product keeps on the device and sends from it. A feature may have:
 *   collections  by name: `topic` (live frames), `path` (its working set), `maxBytes`, `keepFirst` (sort order when over
 *                budget) and `overlay(byId, waitingItems)`. The budgets add up to 5 MB.
 *   outboxKinds  by kind: `send(item, workspace)`, `lane`, and `discard(item, workspace)` for one that is given up
 *   frames       by type: `(data, workspace)`, for socket frames that need more than a cache update
 *   afterSync    `(workspace)`, after the working sets are fetched; a throw makes the sync run again
 *   forget       `({ platform, prefix })`, to erase what it keeps outside the cache and unsent work does not need, when
 *                the user signs out, leaves the company or is followed by another
 */
export const FEATURES = [companyFeature, tripFeature, settlementFeature, documentFeature, chatFeature];
