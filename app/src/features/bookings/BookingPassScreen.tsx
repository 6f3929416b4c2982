import { formatAccessCode, type Booking, type BookingPassVerdict, type CommandResult } from '@kezek/domain';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { LoginIcon, ScanIcon } from '../../components/icons';
import { VerdictBanner } from '../../components/VerdictBanner';
import { useFormatters } from '../../data/useFormatters';
import { BookingDetails } from './BookingDetails';
import { useBooking } from './bookingQueries';

const VERDICT_TONES = {
  accepted: 'success',
  wrong_day: 'warning',
  used: 'warning',
  cancelled: 'danger',
} as const satisfies Record<BookingPassVerdict, string>;

export function BookingPassScreen({ route }: StaticScreenProps<CommandResult<'redeemBookingPass'>>): ReactNode {
  const { bookingId, verdict } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const query = useBooking(bookingId);

  function formatExplanation({ arrivedAt, startAt, cancelReason }: Booking): string {
    if (verdict === 'used' && arrivedAt !== null)
      return t('bookings.pass.arrivedAt', { time: formatDateTime(arrivedAt) });
    return cancelReason ?? t('bookings.pass.bookedFor', { time: formatDateTime(startAt) });
  }

  return (
    <Screen
      title={t('bookings.pass.title')}
      subtitle={query.data ? formatAccessCode(query.data.passCode) : undefined}
      footer={
        <Button
          label={t('bookings.pass.scanNext')}
          icon={ScanIcon}
          onPress={() => navigation.dispatch(StackActions.replace('BookingScanner'))}
        />
      }
    >
      <QueryContent query={query}>
        {(booking) => (
          <>
            <VerdictBanner
              tone={VERDICT_TONES[verdict]}
              title={t(`bookings.pass.verdicts.${verdict}`)}
              text={formatExplanation(booking)}
            />
            {verdict === 'wrong_day' && (
              <CommandButton
                command="recordBookingArrival"
                input={{ bookingId }}
                label={t('bookings.pass.admit')}
                variant="surface"
                icon={LoginIcon}
                onSuccess={() => navigation.navigate('BookingPass', { bookingId, verdict: 'accepted' })}
              />
            )}
            <BookingDetails booking={booking} />
            <Button
              label={t('bookings.pass.openBooking')}
              variant="surface"
              size="compact"
              onPress={() => navigation.dispatch(StackActions.replace('Booking', { bookingId }))}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
