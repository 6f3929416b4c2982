import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: Icon;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon: StateIcon, text, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="sm" py="lg">
      <ThemeIcon variant="light" color="accent" size={56} radius={18}>
        <StateIcon size={26} />
      </ThemeIcon>
      <Text c="dimmed" size="sm" ta="center" maw={420}>
        {text}
      </Text>
      {children}
    </Stack>
  );
}
