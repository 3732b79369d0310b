import { isOffice } from '#rules/roles';
import ImportScreen from '../screens/imports/ImportScreen';
import YearSummaryScreen from '../screens/statements/YearSummaryScreen';

export const importScreens = [
  { name: 'Import', path: 'import', component: ImportScreen, isFor: isOffice },
  { name: 'YearSummary', path: 'year-summary/:id', component: YearSummaryScreen },
];
