import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import { PlayIcon, TickCircleIcon, VolumeIcon } from '../../components/icons';
import type { Queue } from './useQueue';

/** The window's next step: Call next, Start, then Finish. */
export function WindowActionButton({ queue, windowId }: { queue: Queue; windowId: string }): ReactNode {
  const { t } = useTranslation();
  const { ownTicket, callableTickets } = queue;

  if (!ownTicket) {
    return (
      <CommandButton
        command="callNextTicket"
        input={{ windowId }}
        label={t('queue.callNext')}
        icon={VolumeIcon}
        disabledReason={callableTickets.length === 0 ? t('errors.queue_empty') : undefined}
      />
    );
  }

  const input = { ticketId: ownTicket.id };
  if (ownTicket.status === 'called')
    return <CommandButton command="startTicket" input={input} label={t('queue.start')} icon={PlayIcon} />;
  return <CommandButton command="finishTicket" input={input} label={t('queue.finish')} icon={TickCircleIcon} />;
}
