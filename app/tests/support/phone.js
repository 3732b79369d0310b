import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { client } from '../../src/store/client';

const PATIENCE = { timeout: 60_000 };

export const see = async (words) => (await screen.findAllByText(words, {}, PATIENCE))[0];
export const type = async (label, value) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), value);

/** Presses the topmost control with this name, so a dialog's button wins over the screen's. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name }, PATIENCE);
  await act(async () => fireEvent.press(controls.at(-1)));
}

/** Starts the whole app on a fresh install, and signs in to the test server as a new user. */
async function installAndSignIn(email = `${crypto.randomUUID()}@example.com`) {
  render(<App />);
  await type('Company server', process.env.TEST_SERVER_URL);
  await type('E-mail address', email);
  await tap('Send me a code');
  await type('6-digit code', '123456');
  await tap('Sign in');
}

export async function startAsOwnerOperator() {
  await installAndSignIn();
  await tap(/I'm an owner-operator/);
  await type('Your name', "Pat O'Brien");
  await tap('Start');
  await screen.findByRole('tab', { name: 'More' }, PATIENCE);
}

export const signOut = () => act(client.signOut);
