import { formatPhoneNumber, type Ticket } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useStaffName } from '../../data/useStaffProfiles';
import { TicketStatusChip } from './TicketStatusChip';

interface TicketRowProps {
  ticket: Ticket;
  /** Buttons, shown instead of the phone number. */
  actions?: ReactNode;
}

export const TicketRow = memo(function TicketRow({ ticket, actions }: TicketRowProps): ReactNode {
  const { t } = useTranslation();
  const assigneeName = useStaffName(ticket.assigneeId);
  const details = [ticket.serviceName, ticket.windowLabel ?? (!actions && formatPhoneNumber(ticket.phone))];

  return (
    <Card variant="row" style={layoutStyles.row}>
      <View accessible style={layoutStyles.fill}>
        <View style={actions ? layoutStyles.wrappingRow : layoutStyles.spacedRow}>
          <Text variant="headingLarge" isTabular>
            {ticket.number}
          </Text>
          <TicketStatusChip ticket={ticket} />
        </View>
        <Text variant="caption" tone="neutral" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {ticket.status === 'waiting' && assigneeName !== undefined && (
          <Text variant="label" tone="info" numberOfLines={2}>
            {t('queue.reservedFor', { name: assigneeName })}
          </Text>
        )}
      </View>
      {actions}
    </Card>
  );
});
