import type { Ticket } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AgeChip } from '../../common/AgeChip';
import { ProfileTickIcon, VolumeIcon } from '../../components/icons';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { formatTicketStatus } from './formatTicketStatus';

function CurrentStatusChip({ ticket, since }: { ticket: Ticket; since: number }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const label = `${formatTicketStatus(t, ticket)} · ${formatElapsed(useNow() - since)}`;

  if (ticket.status === 'serving') return <StatusChip label={label} tone="success" icon={ProfileTickIcon} />;
  return <StatusChip label={label} tone="accent" icon={VolumeIcon} />;
}

/** An open ticket's status, and how long it has had it. */
export function TicketStatusChip({ ticket }: { ticket: Ticket }): ReactNode {
  if (ticket.calledAt === null) return <AgeChip since={ticket.createdAt} warningMinutes={10} dangerMinutes={20} />;
  return <CurrentStatusChip ticket={ticket} since={ticket.startedAt ?? ticket.calledAt} />;
}
