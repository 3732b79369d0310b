export { close, init, setUser } from '@sentry/react-native';
