import { act, screen } from '@testing-library/react-native';
import * as Passkeys from 'react-native-passkeys';
import { tripBody } from '../../server/tests/support/fleet';
import { softAuthenticator } from '../../server/tests/support/softAuthenticator';
import { navigationRef } from '../src/navigation/navigationRef';
import { client } from '../src/store/client';
import { see, signOut, startAsOwnerOperator, tap, type } from './support/phone';

test("a phone writes in a trip's channel, and keeps a draft when it leaves the screen", async () => {
  await startAsOwnerOperator();
  const trip = await act(() => client.workspace.save('trips', (api) => api.post('/trips', tripBody())));
  act(() => navigationRef.navigate('Conversation', { id: trip.id }));
  await type('Message', "At O'Fallon");
  await tap('Send');
  await see('Sent');
  await type('Message', 'Half a thou');
  await tap('Back');

  await tap('Chat', 'tab');
  await tap(/^Trip L-1001.*You: At O'Fallon/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thou');
  await signOut();
});

test("a phone adds a passkey and signs in with it, after being told when the system's prompt gave none", async () => {
  const device = softAuthenticator('http://localhost');
  Passkeys.create.mockImplementation(async (options) => device.create(options));
  Passkeys.get.mockImplementation(async (options) => device.get(options));
  Passkeys.get.mockRejectedValueOnce(new Error('NoCredentials'));
  await startAsOwnerOperator();
  const { email } = client.workspace.identity().user;
  await tap('Add a passkey');
  await see(/Passkey added/);
  await signOut();

  await type('E-mail address', email);
  await tap('Use a passkey');
  await see(/No passkey was used/);
  await tap('Use a passkey');
  await see('Create your first trip');
  await signOut();
});
