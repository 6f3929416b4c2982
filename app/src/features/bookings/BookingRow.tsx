import { isBookingOpen, type Booking } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationChips } from '../../common/conversation/ConversationChips';
import { Card } from '../../components/Card';
import { ProfileIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { createStylesHook } from '../../theme/theme';
import { BookingStageChip } from './BookingStageChip';

export const BookingRow = memo(function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { employee } = useSession();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOpen = isBookingOpen(booking);
  const guests = t('bookings.guestCount', { count: booking.guestCount });
  const assigneeLabel = booking.assigneeId === employee.id ? t('bookings.own') : booking.assigneeName?.split(' ')[0];

  return (
    <View style={styles.row}>
      <View style={styles.timeColumn}>
        <Text variant="label" tone={isOpen ? undefined : 'neutral'} isTabular>
          {formatTime(booking.startAt)}
        </Text>
        <View style={styles.timeAxis} />
      </View>
      <Card
        variant="row"
        style={[layoutStyles.fill, !isOpen && styles.closedCard]}
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      >
        <ListRow
          title={booking.clientName}
          subtitle={booking.serviceName ? `${guests} · ${booking.serviceName}` : guests}
          maxLineCount={1}
          hasChevron
        />
        <View style={layoutStyles.wrappingRow}>
          <BookingStageChip booking={booking} />
          {isOpen && assigneeLabel !== undefined && <StatusChip label={assigneeLabel} icon={ProfileIcon} />}
          <ConversationChips threadType="booking" threadId={booking.id} />
        </View>
      </Card>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  timeColumn: { minWidth: 44, alignItems: 'center', gap: 8, paddingTop: 15 },
  timeAxis: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  closedCard: { backgroundColor: 'transparent', borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
