import { isAdmin, isOffice } from '#rules/roles';
import CompanyScreen from '../screens/more/CompanyScreen';
import EquipmentEditorScreen from '../screens/more/EquipmentEditorScreen';
import EquipmentScreen from '../screens/more/EquipmentScreen';
import MemberEditorScreen from '../screens/more/MemberEditorScreen';
import MembersScreen from '../screens/more/MembersScreen';
import MoreScreen from '../screens/more/MoreScreen';
import ProfileScreen from '../screens/more/ProfileScreen';
import PasskeysScreen from '../screens/passkeys/PasskeysScreen';

export const moreScreens = [
  { name: 'More', path: 'more', component: MoreScreen, tab: { icon: 'account-circle' } },
  { name: 'Profile', path: 'profile', component: ProfileScreen },
  { name: 'Passkeys', path: 'passkeys', component: PasskeysScreen },
  { name: 'Company', path: 'company', component: CompanyScreen, isFor: isAdmin },
  { name: 'Members', path: 'members', component: MembersScreen, isFor: isOffice },
  { name: 'MemberEditor', path: 'members/:id', component: MemberEditorScreen, isFor: isAdmin },
  { name: 'Equipment', path: 'equipment', component: EquipmentScreen },
  { name: 'EquipmentEditor', path: 'equipment/:kind/:id?', component: EquipmentEditorScreen, isFor: isAdmin },
];
