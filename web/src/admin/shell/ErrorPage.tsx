import { Button, Center } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { CloudCross } from 'iconsax-reactjs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { SESSION_QUERY_KEY } from '../data/session';

export function ErrorPage(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // A read also fails once the session has ended or the page's module has been disabled.
  useEffect(() => void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY }), [queryClient]);

  return (
    <Center mih="70dvh">
      <EmptyState icon={CloudCross} text={t('console.loadFailed')}>
        <Button onClick={() => location.reload()}>{t('common.retry')}</Button>
      </EmptyState>
    </Center>
  );
}
