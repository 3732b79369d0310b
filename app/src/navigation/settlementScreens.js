import { isOffice } from '#rules/roles';
import ImportScreen from '../screens/imports/ImportScreen';
import PayRunScreen from '../screens/settlements/PayRunScreen';
import SettlementDetailScreen from '../screens/settlements/SettlementDetailScreen';
import SettlementEditorScreen from '../screens/settlements/SettlementEditorScreen';
import SettlementsScreen from '../screens/settlements/SettlementsScreen';

export const settlementScreens = [
  { name: 'Settlements', path: 'settlements', component: SettlementsScreen, tab: { icon: 'wallet' } },
  { name: 'SettlementDetail', path: 'settlements/:id', component: SettlementDetailScreen },
  { name: 'SettlementEditor', path: 'settlement-editor/:id?', component: SettlementEditorScreen, isFor: isOffice },
  { name: 'PayRun', path: 'pay-run', component: PayRunScreen, isFor: isOffice },
  { name: 'Import', path: 'import', component: ImportScreen, isFor: isOffice },
];
