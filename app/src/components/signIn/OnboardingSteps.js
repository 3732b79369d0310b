import StepDiscs from '../common/StepDiscs';

const STEPS = [{ label: 'Sign in' }, { label: 'How you work' }, { label: 'About you' }];

export default function OnboardingSteps({ current }) {
  return <StepDiscs steps={STEPS} current={current} />;
}
