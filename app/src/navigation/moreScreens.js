import MoreScreen from '../screens/more/MoreScreen';

export const moreScreens = [{ name: 'More', path: 'more', component: MoreScreen, tab: { icon: 'account-circle' } }];
