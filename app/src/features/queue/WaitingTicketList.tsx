import type { Ticket } from '@kezek/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { EmptyState } from '../../components/EmptyState';
import { PeopleIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import type { LiveQuery } from '../../data/queries/useLiveQuery';

interface WaitingTicketListProps {
  tickets: LiveQuery<Ticket[]>;
  renderTicket: (ticket: Ticket) => ReactElement;
  /** Scrolls above the waiting tickets. */
  children: ReactNode;
}

export function WaitingTicketList({ tickets, renderTicket, children }: WaitingTicketListProps): ReactNode {
  const { t } = useTranslation();
  const ticketCount = tickets.data?.length ?? 0;

  return (
    <QueryList
      query={tickets}
      renderItem={renderTicket}
      header={
        <>
          {children}
          {ticketCount > 0 && <SectionTitle>{t('queue.waitingSection', { count: ticketCount })}</SectionTitle>}
        </>
      }
      emptyState={<EmptyState icon={PeopleIcon} title={t('queue.emptyTitle')} text={t('queue.emptyText')} />}
    />
  );
}
