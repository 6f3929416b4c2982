import type { UseQueryResult } from '@tanstack/react-query';
import { InfoCircle, type Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGuestError } from './i18n/formatGuestError';

const SKELETON_ROW_COUNT = 6;

interface MessageStateProps {
  icon: Icon;
  title: string;
  text: string;
  children?: ReactNode;
}

export function MessageState({ icon: StateIcon, title, text, children }: MessageStateProps): ReactNode {
  return (
    <section className="message-state">
      <span className="icon-container" data-tone="accent">
        <StateIcon size={30} />
      </span>
      <h2>{title}</h2>
      <p className="secondary">{text}</p>
      {children}
    </section>
  );
}

/** For a query that has no data yet: a skeleton, or its error with a retry button. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('guest');

  if (query.error) {
    return (
      <MessageState icon={InfoCircle} title={t('errors.title')} text={formatGuestError(t, query.error)}>
        <button className="chip" onClick={() => void query.refetch()}>
          {t('retry')}
        </button>
      </MessageState>
    );
  }
  return (
    <div className="stack" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="skeleton" />
      ))}
    </div>
  );
}
