import { chatScreens } from './chatScreens';
import { documentScreens } from './documentScreens';
import { driverPayScreens } from './driverPayScreens';
import { moreScreens } from './moreScreens';
import { planningScreens } from './planningScreens';
import { settlementScreens } from './settlementScreens';
import { trackingScreens } from './trackingScreens';

/**
 * Every screen for a member: `{ name, path, component }`, with `isFor(member)` if it is not for all. A tab also has
 * `tab: { icon, useBadge? }`, and tabs appear in this order.
 */
const SCREEN_TABLE = [
  ...trackingScreens,
  ...planningScreens,
  ...settlementScreens,
  ...driverPayScreens,

  ...chatScreens,
  ...documentScreens,
  ...moreScreens,
];

export const TAB_SCREENS = SCREEN_TABLE.filter(({ tab }) => tab);
export const INNER_SCREENS = SCREEN_TABLE.filter(({ tab }) => !tab);
