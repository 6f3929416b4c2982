import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { OfflineIcon, SearchIcon, WarningIcon } from '../components/icons';
import { Skeleton, type SkeletonShape } from '../components/Skeleton';
import type { LiveQuery } from '../data/queries/useLiveQuery';

interface QueryFallbackProps {
  query: LiveQuery<unknown>;
  skeletonShape: SkeletonShape;
}

/** What a query shows when it has no data: loading, error, never loaded, or a record that no longer exists. */
export function QueryFallback({ query, skeletonShape }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();

  switch (query.status) {
    case 'loading':
      return <Skeleton shape={skeletonShape} />;
    case 'unavailable':
      return (
        <EmptyState
          icon={OfflineIcon}
          tone="warning"
          title={t('common.states.unavailableTitle')}
          text={t('common.states.unavailableText')}
        />
      );
    case 'ready':
      return (
        <EmptyState icon={SearchIcon} title={t('common.states.missingTitle')} text={t('common.states.missingText')} />
      );
    case 'error':
      return (
        <EmptyState
          icon={WarningIcon}
          tone="danger"
          title={t('common.states.errorTitle')}
          text={t('common.states.errorText')}
        >
          <Button label={t('common.retry')} size="compact" onPress={query.retry} />
        </EmptyState>
      );
  }
}
