import { Alert, Button, Center, Loader, Stack, Text, ThemeIcon } from '@mantine/core';
import { CircleAlert, type LucideIcon, Sprout } from 'lucide-react';
import type { ReactNode } from 'react';
import { messageOf } from '../data/errors.ts';

export function Loading() {
  return (
    <Center role="status" aria-label="Loading" mih={240}>
      <Loader type="dots" />
    </Center>
  );
}

interface EmptyProps {
  title: string;
  icon?: LucideIcon;
  action?: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

export function Empty({ title, icon: Icon = Sprout, action, children }: EmptyProps) {
  return (
    <Stack align="center" ta="center" gap="xs" px="md" py={48}>
      <ThemeIcon variant="light" size={56} radius="lg">
        <Icon size={28} />
      </ThemeIcon>
      <Text ff="heading" fz="h2" fw={600}>
        {title}
      </Text>
      {children && (
        <Text c="dimmed" maw={440}>
          {children}
        </Text>
      )}
      {action && <Center mt="xs">{action}</Center>}
    </Stack>
  );
}

export function Problem({ children }: { children: ReactNode }) {
  return (
    <Alert color="tomato" icon={<CircleAlert />}>
      {children}
    </Alert>
  );
}

export interface Query<Data> {
  data: Data | undefined;
  error?: unknown;
  mutate: () => unknown;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, and before that its progress. A failed refresh keeps the old data. */
export function Loaded<Data>({ query: { data, error, mutate }, children }: LoadedProps<Data>) {
  if (data === undefined && !error) return <Loading />;
  return (
    <>
      {error ? (
        <Problem>
          {messageOf(error)} {data !== undefined && 'What you see may be out of date. '}
          <Button variant="default" size="compact-sm" ml="xs" onClick={() => mutate()}>
            Try again
          </Button>
        </Problem>
      ) : null}
      {data !== undefined && children(data)}
    </>
  );
}
