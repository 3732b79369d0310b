import * as SecureStore from 'expo-secure-store';
import { see, signOut, startAsOwnerOperator, tap } from './support/phone';

test('tokens live in the keychain until sign-out', async () => {
  await startAsOwnerOperator();
  await tap('More', 'tab');
  await see('Driver · Admin');
  expect(JSON.parse(await SecureStore.getItemAsync('credentials'))).toHaveProperty('refresh_token');
  await signOut();
  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});
