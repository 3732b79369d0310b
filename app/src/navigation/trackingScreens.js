import HomeScreen from '../screens/trips/HomeScreen';
import StopTimesScreen from '../screens/trips/StopTimesScreen';
import TripDetailScreen from '../screens/trips/TripDetailScreen';
import TripHistoryScreen from '../screens/trips/TripHistoryScreen';
import TripListScreen from '../screens/trips/TripListScreen';

export const trackingScreens = [
  { name: 'Trips', path: 'home', component: HomeScreen, tab: { icon: 'truck' } },
  { name: 'TripList', path: 'trips', component: TripListScreen },
  { name: 'TripDetail', path: 'trips/:id', component: TripDetailScreen },
  { name: 'TripHistory', path: 'trips/:id/history', component: TripHistoryScreen },
  { name: 'StopTimes', path: 'trips/:id/stops/:stopId', component: StopTimesScreen },
];
