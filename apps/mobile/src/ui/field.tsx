import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  type ComponentProps,
  type ReactNode,
  startTransition,
  useOptimistic,
  useState,
} from 'react';
import { TextInput } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTexts } from './texts';
import { radius, space, touchTarget, typeScale, useColors, useStacked } from './theme';

type InputProps = ComponentProps<typeof TextInput> & {
  label: string;
  error?: string | null;
  before?: ReactNode;
  after?: ReactNode;
};

function Input({ label, error, before, after, style, ...rest }: InputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const border = focused ? colors.leaf : colors.sunken;
  return (
    <Row
      style={{
        backgroundColor: colors.sunken,
        borderColor: error ? colors.tomato : border,
        borderWidth: 2,
        borderRadius: radius.control,
        paddingLeft: space.md,
        paddingRight: after ? 0 : space.md,
      }}
    >
      {before}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          typeScale.body,
          { flex: 1, minWidth: 0, minHeight: touchTarget, paddingVertical: space.md },
          // The frame shows the focus.
          { color: colors.ink, outlineWidth: 0, outlineStyle: 'solid' },
          style,
        ]}
        {...rest}
      />
      {after}
    </Row>
  );
}

export function Field({ hint, ...input }: InputProps & { hint?: string }) {
  const message = input.error || hint;
  return (
    <Column gap="xs">
      <Text bold variant="detail" aria-hidden>
        {input.label}
      </Text>
      <Input {...input} />
      {message ? (
        <Text
          variant="caption"
          role={input.error ? 'alert' : undefined}
          color={input.error ? 'tomato' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

type SearchProps = { label: string; value: string; onChangeText: (text: string) => void };

/** Shows each key at once. The results follow in the background, so typing never waits for them. */
export function SearchField({ label, value, onChangeText }: SearchProps) {
  const t = useTexts();
  const [typed, showTyped] = useOptimistic(value);
  const type = (text: string) =>
    startTransition(() => {
      showTyped(text);
      onChangeText(text);
    });
  const clear = <IconButton icon={X} label={t('clear')} onPress={() => type('')} />;
  return (
    <Input
      label={label}
      value={typed}
      onChangeText={type}
      role="searchbox"
      placeholder={useStacked() ? t('search') : label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon icon={Search} color="muted" />}
      after={typed ? clear : null}
    />
  );
}
