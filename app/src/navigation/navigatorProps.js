import CrashGuard from './CrashGuard';

/** What every stack and the tabs share. Screens draw their own header. */
export const navigatorProps = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <CrashGuard>{children}</CrashGuard>,
};
