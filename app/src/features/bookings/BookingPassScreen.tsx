import { formatAccessCode, type Booking, type BookingPassVerdict, type CommandResult } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import { QueryFallback } from '../../common/QueryFallback';
import { Screen, ScrollContent } from '../../common/Screen';
import { useReplaceScreen } from '../../common/useReplaceScreen';
import { Button } from '../../components/Button';
import { CloseCircleIcon, LoginIcon, ScanIcon, TickCircleIcon, WarningIcon } from '../../components/icons';
import { VerdictPanel } from '../../components/VerdictPanel';
import { useFormatters } from '../../data/useFormatters';
import { BookingDetails } from './BookingDetails';
import { useBooking } from './bookingQueries';

const VERDICT_STYLES = {
  accepted: { tone: 'success', icon: TickCircleIcon },
  wrong_day: { tone: 'warning', icon: WarningIcon },
  used: { tone: 'warning', icon: WarningIcon },
  cancelled: { tone: 'danger', icon: CloseCircleIcon },
} as const satisfies Record<BookingPassVerdict, object>;

export function BookingPassScreen({ route }: StaticScreenProps<CommandResult<'redeemBookingPass'>>): ReactNode {
  const { bookingId, verdict } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const replaceScreen = useReplaceScreen();
  const query = useBooking(bookingId);
  const booking = query.data ?? undefined;

  function formatExplanation({ arrivedAt, startAt, cancelReason }: Booking): string {
    if (verdict === 'used' && arrivedAt !== null)
      return t('bookings.pass.arrivedAt', { time: formatDateTime(arrivedAt) });
    return cancelReason ?? t('bookings.pass.bookedFor', { time: formatDateTime(startAt) });
  }

  return (
    <Screen
      title={t('bookings.pass.title')}
      subtitle={booking && formatAccessCode(booking.passCode)}
      footer={
        <Button
          label={t('bookings.pass.scanNext')}
          icon={ScanIcon}
          onPress={() => replaceScreen('BookingScanner', undefined)}
        />
      }
    >
      <ScrollContent>
        <VerdictPanel
          {...VERDICT_STYLES[verdict]}
          title={t(`bookings.pass.verdicts.${verdict}`)}
          detail={booking && formatExplanation(booking)}
        />
        {verdict === 'wrong_day' && (
          <CommandButton
            command="recordBookingArrival"
            input={{ bookingId }}
            label={t('bookings.pass.admit')}
            variant="surface"
            icon={LoginIcon}
            onSuccess={() => replaceScreen('BookingPass', { bookingId, verdict: 'accepted' })}
          />
        )}
        {booking ? <BookingDetails booking={booking} /> : <QueryFallback query={query} skeletonShape="cards" />}
        <Button
          label={t('bookings.pass.openBooking')}
          variant="surface"
          size="compact"
          onPress={() => replaceScreen('Booking', { bookingId })}
        />
      </ScrollContent>
    </Screen>
  );
}
