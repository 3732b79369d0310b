export { captureException, close, init, setUser } from '@sentry/react-native';
