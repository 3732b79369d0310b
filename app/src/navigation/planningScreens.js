import { isAdmin, isOffice } from '#rules/roles';
import AssignTripScreen from '../screens/planning/AssignTripScreen';
import PayTermsScreen from '../screens/planning/PayTermsScreen';
import TripEditorScreen from '../screens/planning/TripEditorScreen';

export const planningScreens = [
  { name: 'TripEditor', path: 'trip-editor', component: TripEditorScreen, isFor: isOffice },
  { name: 'AssignTrip', path: 'trips/:id/assign', component: AssignTripScreen, isFor: isOffice },
  { name: 'PayTerms', path: 'drivers/:id/pay-terms', component: PayTermsScreen, isFor: isAdmin },
];
