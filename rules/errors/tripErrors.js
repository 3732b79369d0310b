export const tripErrors = {
  trip_cancelled: [409, 'This trip was cancelled.'],
  trip_delivered: [409, 'This trip is delivered, so that can no longer be changed.'],
  trip_locked: [409, 'This trip is in a settlement. Take it out of the settlement to change its pay, stops or times.'],
  trip_unassigned: [409, 'Assign a driver before this trip starts.'],
  trip_needs_driver: [409, 'A trip that has started needs a driver.'],
  trip_not_yours: [404, 'This trip is not assigned to you. It may have been given to another driver.'],
  stop_visited: [409, 'A stop that has been visited cannot be removed.'],
  not_arrived: [409, 'Tap Arrived at this stop before Departed.'],
  not_last_tap: [409, 'Only the latest tap can be undone. Correct the time instead.'],
};
