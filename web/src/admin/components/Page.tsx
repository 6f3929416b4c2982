import { Box, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps): ReactNode {
  return (
    <Stack gap={12}>
      <title>{`${title} · Kezek`}</title>
      <Group justify="space-between" mb={8} className="screen-only">
        <Box flex="1 1 280px">
          <Title>{title}</Title>
          <Text c="dimmed" size="sm">
            {subtitle}
          </Text>
        </Box>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
