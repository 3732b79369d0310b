import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import OnboardingSteps from '../../components/signIn/OnboardingSteps';
import { useSession } from '../../store/sessionHooks';
import { useSignOut } from '../../utils/useSignOut';

export default function ChoosePathScreen({ navigation }) {
  const email = useSession(({ identity }) => identity?.user.email);
  const signOut = useSignOut();
  return (
    <Screen title="Welcome" subtitle={email} hasBack={false}>
      <Scroller>
        <OnboardingSteps current={1} />
        <Card title="How do you work?" isFlush>
          <Row
            icon="truck"
            title="I'm an owner-operator"
            detail="Start your own company. You can add drivers and office staff later."
            onPress={() => navigation.navigate('Enrol', { isJoining: false })}
          />
          <Row
            icon="account-group"
            tone="blue"
            title="Join company"
            detail="Use the 6-character invite code from your office."
            onPress={() => navigation.navigate('Enrol', { isJoining: true })}
            isLast
          />
        </Card>
        <Button variant="link" title="Sign out" onPress={signOut} />
      </Scroller>
    </Screen>
  );
}
