import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ROW_COUNT = 6;

export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Stack gap="xs" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} h={52} radius={16} />
      ))}
    </Stack>
  );
}
