import { canCancelBooking, type Booking } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { CalendarRemoveIcon, LoginIcon, SwapIcon } from '../../components/icons';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';

interface BookingActionSheetProps {
  booking: Booking;
  onHandOver: () => void;
  onCancel: () => void;
  onClose: () => void;
}

export function BookingActionSheet({ booking, onHandOver, onCancel, onClose }: BookingActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const recordArrival = useCommand('recordBookingArrival');
  const disabledReason = canCancelBooking(useSession(), booking) ? offlineReason : t('errors.not_assignee');

  const actions: (SheetAction | false)[] = [
    booking.arrivedAt === null && {
      icon: LoginIcon,
      label: t('bookings.recordArrival'),
      disabledReason: offlineReason,
      onPress: () => recordArrival.execute({ bookingId: booking.id }),
    },
    booking.status === 'taken' && {
      icon: SwapIcon,
      label: t('common.handover.action'),
      disabledReason,
      onPress: onHandOver,
    },
    { icon: CalendarRemoveIcon, label: t('bookings.cancel'), isDestructive: true, disabledReason, onPress: onCancel },
  ];

  return (
    <ActionSheet title={booking.clientName} actions={actions.filter((action) => action !== false)} onClose={onClose} />
  );
}
