import type { Ticket } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ArrowDownIcon, ArrowUpIcon, MoreIcon } from '../../components/icons';
import { useCommand } from '../../data/commands/useCommand';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { TicketRow } from './TicketRow';

interface MoveButtonProps {
  ticket: Ticket;
  direction: 'up' | 'down';
  isAtEnd: boolean;
}

function MoveButton({ ticket, direction, isAtEnd }: MoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const moveTicket = useCommand('moveTicket');
  const input = { ticketId: ticket.id, direction };

  return (
    <IconButton
      icon={direction === 'up' ? ArrowUpIcon : ArrowDownIcon}
      variant="secondary"
      label={`${t(direction === 'up' ? 'queue.moveUp' : 'queue.moveDown')}: ${ticket.number}`}
      isDisabled={isAtEnd || !isOnline || moveTicket.isPendingFor(input)}
      onPress={() => moveTicket.execute(input)}
    />
  );
}

interface SupervisedTicketRowProps {
  ticket: Ticket;
  isFirst: boolean;
  isLast: boolean;
  onMorePress: (ticket: Ticket) => void;
}

export const SupervisedTicketRow = memo(function SupervisedTicketRow(props: SupervisedTicketRowProps): ReactNode {
  const { ticket, isFirst, isLast, onMorePress } = props;
  const { t } = useTranslation();
  const isWaiting = ticket.status === 'waiting';

  return (
    <TicketRow
      ticket={ticket}
      actions={
        <View style={styles.actions}>
          {isWaiting && <MoveButton ticket={ticket} direction="up" isAtEnd={isFirst} />}
          {isWaiting && <MoveButton ticket={ticket} direction="down" isAtEnd={isLast} />}
          <IconButton
            icon={MoreIcon}
            label={`${t('common.moreActions')}: ${ticket.number}`}
            onPress={() => onMorePress(ticket)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 4, marginLeft: -6, marginRight: -10 } });
