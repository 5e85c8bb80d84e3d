import { MIN_PASSWORD_LENGTH } from '@food-basket/api';
import { Anchor, Button, PasswordInput, TextInput } from '@mantine/core';
import { Link, useLocation, useNavigate } from 'react-router';
import { setToken } from '../../data/token.ts';
import { Door } from '../../ui/door.tsx';
import { Fields } from '../../ui/form/form.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

export default function SetUpPage() {
  const secret = useLocation().hash.slice(1);
  const navigate = useNavigate();
  const form = useEndpointForm('setUp', {
    initial: { display_name: '', email: '', password: '' },
    toBody: (values) => ({ ...values, secret }),
    onSaved({ token }) {
      setToken(token);
      return navigate('/getting-started', { replace: true });
    },
  });
  const signIn = (
    <Anchor component={Link} to="/" size="xs">
      Already set up? Sign in
    </Anchor>
  );

  if (!secret) {
    return (
      <Door
        title="This link is incomplete"
        about="Open the whole link that the server printed when it started."
      >
        {signIn}
      </Door>
    );
  }
  return (
    <Door
      title="Open your stall"
      about="Create the first staff account. You can add colleagues afterwards."
    >
      <Fields form={form}>
        <TextInput label="Your name" autoComplete="name" {...form.getInputProps('display_name')} />
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          description={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
        <Button type="submit" loading={form.pending} mt="xs">
          Create account
        </Button>
      </Fields>
      {signIn}
    </Door>
  );
}
