import * as z from 'zod';
import { codeRequestSchema } from '#rules/schemas/signInSchemas';
import { CAN_CHOOSE_SERVER } from '../../config/server';
import { client } from '../../store/client';
import { useSession } from '../../store/sessionHooks';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Field from '../forms/Field';
import SubmitBar from '../forms/SubmitBar';
import PasskeySignIn from '../passkeys/PasskeySignIn';

const SERVER_HINT = "Enter your company's server address, like trucks.example.com.";

const schema = codeRequestSchema.extend({
  server: z
    .string()
    .trim()
    .overwrite((address) =>
      address
        .replace(/^(?!https?:\/\/)/i, 'https://')
        .toLowerCase()
        .replace(/(\/app)?\/*$/, ''),
    )
    .regex(/^https?:\/\/[^\s/?#]+$/, SERVER_HINT),
});

export default function EmailStep({ email, onSent }) {
  const server = useSession((session) => session.serverUrl);
  const chooseServer = (values) => CAN_CHOOSE_SERVER && client.chooseServer(values.server);
  const form = useSchemaForm({
    schema,
    defaultValues: { email, server },
    async onSubmit(values) {
      await chooseServer(values);
      const { delivery } = await client.callPublic('post', '/auth/code/request', { email: values.email });
      onSent({ email: values.email, delivery });
    },
  });
  const verbatim = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: form.submit };
  return (
    <>
      {CAN_CHOOSE_SERVER && (
        <Field
          form={form}
          name="server"
          label="Company server"
          inputMode="url"
          placeholder="trucks.example.com"
          {...verbatim}
        />
      )}
      <Field
        form={form}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        placeholder="name@example.com"
        {...verbatim}
      />
      <SubmitBar form={form} title="Send me a code" />
      <PasskeySignIn form={form} onStart={chooseServer} />
    </>
  );
}
