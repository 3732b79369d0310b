import { View } from 'react-native';
import { codeVerifySchema } from '#rules/schemas/signInSchemas';
import { client } from '../../store/client';
import { tw } from '../../styles/theme';
import { showDone } from '../../utils/toasts';
import { useAction } from '../../utils/useAction';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Field from '../forms/Field';
import SubmitBar from '../forms/SubmitBar';

const WHERE_TO_LOOK = {
  email: (email) => `We sent a code to ${email}. It works for 10 minutes.`,
  terminal: (email) => `This server sends no e-mail yet. The code for ${email} is in the terminal where it runs.`,
  stand_in: () => 'This is a trial server. The code is 123456.',
};

export default function CodeStep({ email, delivery, onBack }) {
  const form = useSchemaForm({
    schema: codeVerifySchema,
    defaultValues: { email, code: '' },
    onSubmit: async (values) => client.signIn(await client.callPublic('post', '/auth/code/verify', values)),
  });
  const [sendAgain, isSending] = useAction(async () => {
    await client.callPublic('post', '/auth/code/request', { email });
    showDone('A new code is on its way.');
  });
  return (
    <>
      <Notice icon="email-outline" text={WHERE_TO_LOOK[delivery](email)} />
      <Field
        form={form}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} title="Sign in" />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Button variant="link" title="Change e-mail" onPress={onBack} />
        <Button variant="link" title="Send again" isBusy={isSending} onPress={sendAgain} />
      </View>
    </>
  );
}
