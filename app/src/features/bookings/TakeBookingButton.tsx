import type { Booking } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import type { ButtonProps } from '../../components/Button';
import { showToast } from '../../services/showToast';

interface TakeBookingButtonProps extends Pick<ButtonProps, 'size' | 'icon'> {
  booking: Booking;
}

export function TakeBookingButton({ booking, ...buttonProps }: TakeBookingButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CommandButton
      {...buttonProps}
      command="takeBooking"
      input={{ bookingId: booking.id }}
      label={t('common.take')}
      accessibilityLabel={`${t('common.take')}: ${booking.clientName}`}
      onSuccess={() => showToast({ kind: 'success', message: t('bookings.taken') })}
    />
  );
}
