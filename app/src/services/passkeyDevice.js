import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';
import { Refusal } from '#rules/Refusal';

// Browsers name the fault in an error's name, iOS in its code, and Android in its message.
const FAULTS = [
  [/NotAllowed|Cancel|NoCredentials/i, 'passkey_not_used'],
  [/InvalidState/, 'passkey_exists'],
];

function refuse(cause) {
  const [, code] = FAULTS.find(([pattern]) => pattern.test(`${cause.name} ${cause.code} ${cause.message}`)) ?? [];
  throw new Refusal(code ?? 'passkey_unavailable', { cause });
}

export const canUsePasskeys = () => Passkeys.isSupported();

export const DEVICE_NAME = Platform.select({ ios: 'iPhone or iPad', android: 'Android device', default: 'Browser' });

// No extension is needed, and in a browser that lacks one the library would interrupt with an alert.
export const createCredential = ({ extensions, ...options }) => Passkeys.create(options).catch(refuse);

export const getCredential = (options) => Passkeys.get(options).catch(refuse);
