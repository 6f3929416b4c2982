import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import { Card } from '../../components/Card';
import { MonitorIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { combineQueries } from '../../data/queries/combineQueries';
import type { LiveQuery } from '../../data/queries/useLiveQuery';
import { CurrentTicketCard } from './CurrentTicketCard';
import { TicketRow } from './TicketRow';
import type { Queue } from './useQueue';
import { WaitingTicketList } from './WaitingTicketList';
import { WindowPicker } from './WindowPicker';

/** The employee's window with its current and waiting tickets, or the choice of a window. */
export function WindowTab({ queue }: { queue: LiveQuery<Queue> }): ReactNode {
  const { t } = useTranslation();
  if (!queue.data?.ownWindow) return <WindowPicker queue={queue} />;

  const { ownWindow, ownTicket } = queue.data;
  return (
    <WaitingTicketList
      tickets={combineQueries([queue], ({ callableTickets }) => callableTickets)}
      renderTicket={(ticket) => <TicketRow ticket={ticket} />}
    >
      {ownTicket ? (
        <CurrentTicketCard key={ownTicket.id} ticket={ownTicket} />
      ) : (
        <Card>
          <ListRow icon={MonitorIcon} tone="success" title={ownWindow.label} subtitle={t('queue.windows.idleTitle')} />
          <CommandButton
            command="leaveWindow"
            input={{ windowId: ownWindow.id }}
            label={t('queue.windows.leave')}
            variant="secondary"
            size="compact"
          />
        </Card>
      )}
    </WaitingTicketList>
  );
}
