import { formatPhoneNumber, type Ticket } from '@kezek/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HandoverSheet } from '../../common/HandoverSheet';
import { useOpenContact } from '../../common/useOpenContact';
import { ActionSheet } from '../../components/ActionSheet';
import { CloseCircleIcon, PhoneIcon, SwapIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import { combineQueries } from '../../data/queries/combineQueries';
import type { LiveQuery } from '../../data/queries/useLiveQuery';
import { useHasPermission } from '../../data/session/sessionContexts';
import { CancelTicketSheet } from './CancelTicketSheet';
import { SupervisedTicketRow } from './SupervisedTicketRow';
import { TicketRow } from './TicketRow';
import type { Queue } from './useQueue';
import { WaitingTicketList } from './WaitingTicketList';

/** Every open ticket, with the supervisor's actions. */
export function TicketListTab({ queue }: { queue: LiveQuery<Queue> }): ReactNode {
  const { t } = useTranslation();
  const { callPhoneNumber } = useOpenContact();
  const canSupervise = useHasPermission('queue.supervise');
  const [menuTicket, setMenuTicket] = useState<Ticket | null>(null);
  const [handoverTicket, setHandoverTicket] = useState<Ticket | null>(null);
  const [ticketToCancel, setTicketToCancel] = useState<Ticket | null>(null);
  const { waitingTickets = [], currentTickets = [] } = queue.data ?? {};

  function renderTicket(ticket: Ticket): ReactElement {
    if (!canSupervise) return <TicketRow ticket={ticket} />;
    return (
      <SupervisedTicketRow
        ticket={ticket}
        isFirst={ticket === waitingTickets[0]}
        isLast={ticket === waitingTickets.at(-1)}
        onMorePress={setMenuTicket}
      />
    );
  }

  return (
    <>
      <WaitingTicketList tickets={combineQueries([queue], () => waitingTickets)} renderTicket={renderTicket}>
        {currentTickets.length > 0 && <SectionTitle>{t('queue.currentSection')}</SectionTitle>}
        {currentTickets.map((ticket) => (
          <View key={ticket.id}>{renderTicket(ticket)}</View>
        ))}
      </WaitingTicketList>
      {menuTicket && (
        <ActionSheet
          title={t('queue.ticket', { number: menuTicket.number })}
          subtitle={menuTicket.serviceName}
          onClose={() => setMenuTicket(null)}
          actions={[
            {
              icon: PhoneIcon,
              label: t('queue.dialGuest'),
              description: formatPhoneNumber(menuTicket.phone),
              onPress: () => callPhoneNumber(menuTicket.phone),
            },
            { icon: SwapIcon, label: t('common.handover.action'), onPress: () => setHandoverTicket(menuTicket) },
            {
              icon: CloseCircleIcon,
              label: t('queue.cancel'),
              isDestructive: true,
              onPress: () => setTicketToCancel(menuTicket),
            },
          ]}
        />
      )}
      {handoverTicket && (
        <HandoverSheet
          title={t('queue.ticket', { number: handoverTicket.number })}
          permission="queue.serve"
          assigneeId={handoverTicket.assigneeId}
          command="handOverTicket"
          buildInput={(colleagueId) => ({ ticketId: handoverTicket.id, colleagueId })}
          onClose={() => setHandoverTicket(null)}
        />
      )}
      {ticketToCancel && <CancelTicketSheet ticket={ticketToCancel} onClose={() => setTicketToCancel(null)} />}
    </>
  );
}
