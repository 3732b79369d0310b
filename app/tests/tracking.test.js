import { act } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import TripProgress from '../src/components/trips/TripProgress';
import { platform } from '../src/services/platform';
import { client } from '../src/store/client';
import { see, signOut, startAsOwnerOperator, tap } from './support/phone';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));
jest.mock('../src/components/trips/TripProgress', () => jest.fn(() => null));

const stop = (type, address) => ({
  type,
  address,
  time_zone: 'America/Chicago',
  appt_from: '2025-11-03T14:00:00Z',
  appt_to: '2199-01-01T00:00:00Z',
});

async function saveTrip(request) {
  let trip;
  await act(async () => {
    trip = await client.workspace.save('trips', request);
  });
  return trip;
}

function addTrip(reference) {
  const stops = [stop('pickup', "Dock #4 & 5, O'Fallon, MO"), stop('delivery', 'Gary, IN')];
  return saveTrip((api) => api.post('/trips', { reference, rate_type: 'flat', rate: 900, stops }));
}

const tapOnServer = (trip, action) => saveTrip((api) => api.post(`/stops/${trip.stops[0].id}/${action}`, {}));

beforeEach(startAsOwnerOperator);

test("a stop goes to the phone's map app, and its times to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await addTrip('L-1');
  await tap(/^Navigate to Dock/);
  const mapApp = { ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' }[Platform.OS];
  expect(openURL).toHaveBeenCalledWith(`${mapApp}Dock%20%234%20%26%205%2C%20O'Fallon%2C%20MO`);

  await tap('Arrived');
  await see('In progress');
  await tap(/^Share times/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Trip L-1\n.*\nIn: .*\nStill here/s) });
  await signOut();
});

test("one trip's update redraws one row of the board", async () => {
  const clock = jest.spyOn(platform.clock, 'now').mockReturnValue('2025-11-03T14:00:50.000Z');
  const trips = [await addTrip('L-1'), await addTrip('L-2'), await addTrip('L-3')];
  for (const trip of trips) await tapOnServer(trip, 'arrive');
  // Home stays drawn under the board, which opens in another minute.
  clock.mockReturnValue('2025-11-03T14:01:10.000Z');
  await tap('All trips');
  await see('Cancelled');
  await tapOnServer(trips[2], 'depart');

  TripProgress.mockClear();
  await tapOnServer(trips[1], 'depart');
  expect(new Set(TripProgress.mock.calls.map(([{ trip }]) => trip.reference))).toEqual(new Set(['L-2']));
  await signOut();
});
