import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { MessageQuestionIcon } from '../../components/icons';
import type { OpenRequestTab } from './requestQueries';

export function EmptyRequestList({ tab }: { tab: OpenRequestTab | 'done' }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={MessageQuestionIcon}
      title={t(`requests.emptyTitles.${tab}`)}
      text={t(`requests.emptyTexts.${tab}`)}
    />
  );
}
