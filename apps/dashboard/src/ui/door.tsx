import { Card, Center, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Awning } from './awning.tsx';

interface Props {
  title: string;
  about?: ReactNode;
  children?: ReactNode;
}

/** The frame of the pages that come before signing in. */
export function Door({ title, about, children }: Props) {
  useDocumentTitle(`${title} · Food Basket`);
  return (
    <Center component="main" mih="100dvh" p="md">
      <Card w={427} padding={0}>
        <Awning height={49} />
        <Stack p="xl" pt="lg">
          <div>
            <Title order={1}>{title}</Title>
            {about && (
              <Text c="dimmed" mt={4}>
                {about}
              </Text>
            )}
          </div>
          {children}
        </Stack>
      </Card>
    </Center>
  );
}
