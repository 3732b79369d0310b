import Constants from 'expo-constants';

/** A phone is pointed at its company's server on the sign-in screen. A build may suggest one. */
export const DEFAULT_SERVER_URL = Constants.expoConfig?.extra?.serverUrl ?? '';
export const CAN_CHOOSE_SERVER = true;
