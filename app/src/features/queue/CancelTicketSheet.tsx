import type { Ticket } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';

interface CancelTicketSheetProps {
  ticket: Ticket;
  isNoShow?: boolean;
  onClose: () => void;
}

export function CancelTicketSheet({ ticket, isNoShow, onClose }: CancelTicketSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const command = useCommand(isNoShow ? 'markTicketNoShow' : 'cancelTicket');

  return (
    <ConfirmSheet
      title={t(isNoShow ? 'queue.noShowTitle' : 'queue.cancelTitle', { number: ticket.number })}
      text={t('queue.cancelText')}
      confirmLabel={t(isNoShow ? 'queue.noShow' : 'queue.cancel')}
      cancelLabel={t('queue.keep')}
      isDestructive
      isLoading={command.isPending}
      disabledReason={offlineReason}
      onConfirm={() => command.execute({ ticketId: ticket.id }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
