import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { client } from '../src/store/client';
import { see, signOut, startAsOwnerOperator, tap, type } from './support/phone';

/** Unlike `tap`, it does not wait for the tap's work, which may be waiting on a dialog. */
async function tapOnceReady(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled(), { timeout: 60_000 });
  fireEvent.press(screen.getByRole('button', { name }));
}

test('an owner-operator signs in, hauls a trip and is paid for it', async () => {
  await startAsOwnerOperator();
  expect(JSON.parse(await SecureStore.getItemAsync('credentials'))).toHaveProperty('refresh_token');

  await tap('Create your first trip');
  await type('Reference', 'L-1001');
  for (const [index, [place, opens]] of [
    ['Chicago, IL', '0800'],
    ['St. Louis, MO', '1800'],
  ].entries()) {
    fireEvent.changeText(screen.getAllByLabelText('Place')[index], place);
    fireEvent.changeText(screen.getAllByLabelText('Opens')[index], opens);
  }
  await type('Rate', '2.50');
  await type('Loaded miles', '400');
  await tap('Save trip');

  for (const name of ['Arrived', 'Departed', 'Arrived', 'Departed', 'Delivered']) await tapOnceReady(name);
  await waitFor(async () => expect((await client.workspace.api.get('/trips?unsettled=true')).items).toHaveLength(1), {
    timeout: 60_000,
  });

  await tap('Back');
  await tap('Settlements', 'tab');
  await tap('New settlement');
  await tap('This week', 'radio');
  await see('400 mi × $2.50');
  await tap('Save draft');
  await tap('Mark paid');
  await tap('Confirm payment');
  await see(/^Paid/);
  await waitFor(
    async () =>
      expect((await client.workspace.api.get('/settlements')).items).toMatchObject([
        { status: 'paid', net: '1000.00' },
      ]),
    { timeout: 60_000 },
  );

  await signOut();
  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});
