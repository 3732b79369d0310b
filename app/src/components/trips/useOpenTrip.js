import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The same function on every render, so that it does not redraw a TripCard. */
export function useOpenTrip() {
  const navigation = useNavigation();
  return useCallback((id) => navigation.navigate('TripDetail', { id }), [navigation]);
}
