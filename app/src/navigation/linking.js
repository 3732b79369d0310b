import { INNER_SCREENS, TAB_SCREENS } from './screenTable';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** No screen's path is empty: `/app` lies outside the scope of the service worker, and would not reload offline. */
export const linking = {
  prefixes: ['trucking://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_SCREENS) }, ...pathsOf(INNER_SCREENS), NotSent: 'not-sent' },
  },
};
