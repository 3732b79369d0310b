import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import SignInScreen from '../screens/signIn/SignInScreen';
import StartingScreen from '../screens/signIn/StartingScreen';
import { useSession } from '../store/sessionHooks';
import { palette } from '../styles/theme';
import { linking } from './linking';
import MemberNavigation from './MemberNavigation';
import { navigationRef } from './navigationRef';
import OnboardingNavigation from './OnboardingNavigation';

const container = {
  theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: palette.action, background: palette.page } },
  documentTitle: { formatter: () => 'Trucking Management' },
};

function stageOf({ phase, identity }) {
  if (phase === 'signedOut') return 'signIn';
  if (!identity) return 'starting';
  return identity.member ? 'member' : 'onboarding';
}

/** Only a member's screens have links, so a link that is opened while signed out is followed after signing in. */
export default function RootNavigation() {
  const stage = useSession(stageOf);
  if (stage === 'starting') return <StartingScreen />;
  if (stage === 'signIn') return <SignInScreen />;
  if (stage === 'onboarding') {
    return (
      <NavigationContainer key={stage} {...container}>
        <OnboardingNavigation />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key={stage} {...container} ref={navigationRef} linking={linking}>
      <MemberNavigation />
    </NavigationContainer>
  );
}
