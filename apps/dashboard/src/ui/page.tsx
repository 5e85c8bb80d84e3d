import { ActionIcon, Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft, CircleHelp } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  title: string;
  /** One sentence under the title. */
  about?: ReactNode;
  /** The page's buttons. At most one is filled. */
  actions?: ReactNode;
  /** The handbook section about this page: `products` for `handbook/20-products.md`. */
  help?: string;
  back?: { to: string; label: string };
  children: ReactNode;
}

/** The frame of every page. Its heading is left off paper, where reports bring their own. */
export function Page({ title, about, actions, help, back, children }: Props) {
  useDocumentTitle(`${title} · Food Basket`);
  return (
    <>
      <Group justify="space-between" align="flex-start" mb="lg" className="no-print">
        <div style={{ flex: '1 1 18rem' }}>
          {back && (
            <Anchor component={Link} to={back.to} underline="hover">
              <Group component="span" display="inline-flex" gap={4} mb={4}>
                <ArrowLeft size={16} /> {back.label}
              </Group>
            </Anchor>
          )}
          <Group gap={4} wrap="nowrap">
            <Title order={1}>{title}</Title>
            {help && (
              <ActionIcon component={Link} to={`/handbook#${help}`} aria-label="Help for this page">
                <CircleHelp />
              </ActionIcon>
            )}
          </Group>
          {about && (
            <Text c="dimmed" component="div" mt={2}>
              {about}
            </Text>
          )}
        </div>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      <Stack gap="lg">{children}</Stack>
    </>
  );
}
