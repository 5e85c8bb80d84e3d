import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, useState } from 'react';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { useTexts } from './texts';

type Props = ComponentProps<typeof Field>;

export function EmailField(props: Omit<Props, 'label'>) {
  const t = useTexts();
  return (
    <Field
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: Props) {
  const t = useTexts();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      secureTextEntry={!revealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={256}
      after={
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'hide' : 'reveal')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  );
}
