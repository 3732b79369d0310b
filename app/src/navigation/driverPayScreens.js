import { isAdmin, isDriver, isOffice } from '#rules/roles';
import ClaimEditorScreen from '../screens/driverPay/ClaimEditorScreen';
import DriverPayScreen from '../screens/driverPay/DriverPayScreen';
import DriversScreen from '../screens/driverPay/DriversScreen';
import ItemDetailScreen from '../screens/driverPay/ItemDetailScreen';
import ItemEditorScreen from '../screens/driverPay/ItemEditorScreen';
import ItemListScreen from '../screens/driverPay/ItemListScreen';
import MovementsScreen from '../screens/driverPay/MovementsScreen';
import RecurringEditorScreen from '../screens/driverPay/RecurringEditorScreen';
import YearSummaryScreen from '../screens/statements/YearSummaryScreen';

export const driverPayScreens = [
  { name: 'Drivers', path: 'drivers', component: DriversScreen, isFor: isOffice },
  { name: 'DriverPay', path: 'drivers/:id', component: DriverPayScreen },
  { name: 'Movements', path: 'drivers/:id/balances/:balance', component: MovementsScreen },
  { name: 'ItemEditor', path: 'drivers/:driverId/item/:id?', component: ItemEditorScreen, isFor: isOffice },
  {
    name: 'RecurringEditor',
    path: 'drivers/:driverId/recurring/:id?',
    component: RecurringEditorScreen,
    isFor: isAdmin,
  },
  { name: 'YearSummary', path: 'year-summary/:id', component: YearSummaryScreen },
  { name: 'ItemList', path: 'items', component: ItemListScreen },
  { name: 'ItemDetail', path: 'items/:id', component: ItemDetailScreen },
  { name: 'ClaimEditor', path: 'trips/:tripId/claim', component: ClaimEditorScreen, isFor: isDriver },
];
