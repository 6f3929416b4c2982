import { formatAccessCode, formatPhoneNumber, type Booking } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactTextCard } from '../../common/ContactTextCard';
import { useOpenContact } from '../../common/useOpenContact';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { IconButton } from '../../components/IconButton';
import { PhoneIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { BookingStageChip } from './BookingStageChip';

export function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatRecentTime } = useFormatters();
  const { callPhoneNumber } = useOpenContact();

  return (
    <>
      <Card>
        <View style={layoutStyles.spacedRow}>
          <Text variant="figure" isTabular>
            {formatTime(booking.startAt)}
          </Text>
          <BookingStageChip booking={booking} />
        </View>
        <ListRow
          leading={<Avatar name={booking.clientName} />}
          title={booking.clientName}
          subtitle={formatPhoneNumber(booking.clientPhone)}
          trailing={
            <IconButton
              icon={PhoneIcon}
              variant="success"
              label={t('conversations.callClient')}
              onPress={() => callPhoneNumber(booking.clientPhone)}
            />
          }
        />
        <DetailList
          details={[
            { label: t('bookings.guests'), value: booking.guestCount },
            { label: t('bookings.service'), value: booking.serviceName },
            { label: t('bookings.passCode'), value: formatAccessCode(booking.passCode) },
            {
              label: t('bookings.arrival'),
              value: booking.arrivedAt === null ? null : formatRecentTime(booking.arrivedAt),
            },
            { label: t('bookings.assignee'), value: booking.assigneeName },
          ]}
        />
      </Card>
      <ContactTextCard label={t('bookings.comment')} text={booking.comment} />
    </>
  );
}
