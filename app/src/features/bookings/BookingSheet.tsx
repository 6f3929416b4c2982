import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH, type Booking } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../common/forms/TextPromptSheet';
import { HandoverSheet } from '../../common/HandoverSheet';
import { useFormatters } from '../../data/useFormatters';
import { BookingActionSheet } from './BookingActionSheet';

export type BookingSheetName = 'actions' | 'handover' | 'complete' | 'cancel';

interface BookingSheetProps {
  booking: Booking;
  name: BookingSheetName;
  /** Null closes the sheet. */
  onChange: (name: BookingSheetName | null) => void;
}

export function BookingSheet({ booking, name, onChange }: BookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const bookingId = booking.id;
  const sheetProps = { title: booking.clientName, onClose: () => onChange(null) };

  switch (name) {
    case 'actions':
      return (
        <BookingActionSheet
          booking={booking}
          onHandOver={() => onChange('handover')}
          onCancel={() => onChange('cancel')}
          onClose={sheetProps.onClose}
        />
      );
    case 'handover':
      return (
        <HandoverSheet
          {...sheetProps}
          permission="bookings.handle"
          assigneeId={booking.assigneeId}
          command="handOverBooking"
          buildInput={(colleagueId) => ({ bookingId, colleagueId })}
        />
      );
    case 'complete':
      return (
        <TextPromptSheet
          {...sheetProps}
          subtitle={formatDateTime(booking.startAt)}
          fieldLabel={t('bookings.report')}
          maxLength={MAX_TEXT_LENGTH}
          suggestions={[t('bookings.reports.served')]}
          submitLabel={t('bookings.completeBooking')}
          command="completeBooking"
          buildInput={(report) => ({ bookingId, report })}
        />
      );
    case 'cancel':
      return (
        <TextPromptSheet
          {...sheetProps}
          subtitle={formatDateTime(booking.startAt)}
          fieldLabel={t('bookings.cancelReason')}
          maxLength={MAX_NOTE_LENGTH}
          suggestions={[t('bookings.cancelReasons.withdrawn'), t('bookings.cancelReasons.noShow')]}
          submitLabel={t('bookings.cancel')}
          isDestructive
          command="cancelBooking"
          buildInput={(reason) => ({ bookingId, reason })}
        />
      );
  }
}
