/** A phone's bundle holds the SDK already, but runs it only from here. */
export const loadSentry = async () => require('@sentry/react-native');
