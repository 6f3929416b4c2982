import {
  createPhoneSchema,
  dateSchema,
  getCalendarDate,
  getInstant,
  getTimeOfDay,
  guestCountSchema,
  newBookingSchema,
  suggestBookingTime,
  timeOfDaySchema,
} from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DiscardGuard } from '../../common/forms/DiscardGuard';
import { FormDateTimeField } from '../../common/forms/FormDateTimeField';
import { FormTextField } from '../../common/forms/FormTextField';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { Screen, ScrollContent } from '../../common/Screen';
import { useReplaceScreen } from '../../common/useReplaceScreen';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CalendarAddIcon } from '../../components/icons';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { showToast } from '../../services/showToast';

const bookingFormSchema = newBookingSchema.omit({ startAt: true }).extend({
  date: dateSchema,
  time: timeOfDaySchema,
  guestCount: z.string().transform(Number).pipe(guestCountSchema),
});

export function NewBookingScreen({ route }: StaticScreenProps<{ date: string }>): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const replaceScreen = useReplaceScreen();
  const offlineReason = useOfflineReason();
  const createBooking = useCommand('createBooking');
  const isSavedRef = useRef(false);
  const suggestedStartAt = suggestBookingTime(route.params.date, useNow(), business);

  const schema = bookingFormSchema.extend({ clientPhone: createPhoneSchema(business.country) });
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    clientName: '',
    clientPhone: '',
    date: getCalendarDate(suggestedStartAt, business.timezone),
    time: getTimeOfDay(suggestedStartAt, business.timezone),
    guestCount: '2',
    serviceName: '',
    comment: '',
  });

  function submitBooking({ date, time, ...values }: z.output<typeof schema>): void {
    createBooking.execute(
      { ...values, startAt: getInstant(date, time, business.timezone) },
      {
        onSuccess: ({ bookingId }) => {
          isSavedRef.current = true;
          showToast({ kind: 'success', message: t('bookings.created') });
          replaceScreen('Booking', { bookingId });
        },
      },
    );
  }

  return (
    <Screen
      title={t('bookings.newBooking')}
      footer={
        <Button
          label={t('bookings.create')}
          icon={CalendarAddIcon}
          isLoading={createBooking.isPending}
          disabledReason={offlineReason}
          onPress={() => handleSubmit(submitBooking)()}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="clientName"
            label={t('bookings.clientName')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="clientPhone"
            label={t('bookings.clientPhone')}
            keyboardType="phone-pad"
          />
        </Card>
        <Card>
          <FormDateTimeField control={control} name="date" mode="date" label={t('bookings.date')} />
          <FormDateTimeField control={control} name="time" mode="time" label={t('bookings.time')} />
          <FormTextField
            control={control}
            name="guestCount"
            label={t('bookings.guests')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <FormTextField control={control} name="serviceName" label={t('bookings.serviceField')} />
          <FormTextField control={control} name="comment" label={t('bookings.commentField')} multiline />
        </Card>
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
