import { formatPhoneNumber, type Ticket } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CommandButton } from '../../common/CommandButton';
import { useOpenContact } from '../../common/useOpenContact';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PhoneIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { Reveal } from '../../components/Reveal';
import { Text } from '../../components/Text';
import { CancelTicketSheet } from './CancelTicketSheet';
import { TicketNumber } from './TicketNumber';
import { TicketStatusChip } from './TicketStatusChip';

export function CurrentTicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { callPhoneNumber } = useOpenContact();
  const [isConfirmingNoShow, setIsConfirmingNoShow] = useState(false);

  return (
    <Card>
      <View style={layoutStyles.spacedRow}>
        <View style={layoutStyles.shrink}>
          <TicketStatusChip ticket={ticket} />
        </View>
        <IconButton
          icon={PhoneIcon}
          variant="secondary"
          label={t('queue.dialGuest')}
          onPress={() => callPhoneNumber(ticket.phone)}
        />
      </View>
      <Reveal style={styles.summary}>
        <TicketNumber number={ticket.number} />
        <Text variant="headingLarge" isCentered>
          {ticket.serviceName}
        </Text>
        <Text tone="neutral" isCentered isTabular>
          {formatPhoneNumber(ticket.phone)}
        </Text>
      </Reveal>
      {ticket.status === 'called' && (
        <View style={layoutStyles.wrappingRow}>
          <CommandButton
            command="repeatTicketCall"
            input={{ ticketId: ticket.id }}
            label={t('queue.callAgain')}
            variant="secondary"
            size="compact"
            style={layoutStyles.grow}
          />
          <Button
            label={t('queue.noShow')}
            variant="secondary"
            size="compact"
            style={layoutStyles.grow}
            onPress={() => setIsConfirmingNoShow(true)}
          />
        </View>
      )}
      {isConfirmingNoShow && (
        <CancelTicketSheet ticket={ticket} isNoShow onClose={() => setIsConfirmingNoShow(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2, marginTop: -8, paddingBottom: 12 } });
