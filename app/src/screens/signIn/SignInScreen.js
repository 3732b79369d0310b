import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Notice from '../../components/common/Notice';
import CodeStep from '../../components/signIn/CodeStep';
import EmailStep from '../../components/signIn/EmailStep';
import Wordmark from '../../components/signIn/Wordmark';
import { useSession } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';

export default function SignInScreen() {
  const hasExpired = useSession((session) => session.hasExpired);
  const [{ email, delivery }, setStep] = useState({ email: '', delivery: null });
  return (
    <SafeAreaView style={tw`flex-1 bg-white`}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`w-full max-w-md grow justify-center gap-4 self-center p-6`}
        >
          <Wordmark />
          {hasExpired && <Notice tone="amber" text="Your session ended. Sign in again: unsent work is kept." />}
          {delivery ? (
            <CodeStep email={email} delivery={delivery} onBack={() => setStep({ email, delivery: null })} />
          ) : (
            <EmailStep email={email} onSent={setStep} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
