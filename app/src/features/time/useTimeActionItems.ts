import { getDepartureReminderInstant } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { openModule } from '../../common/modules';
import { ClockIcon } from '../../components/icons';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { useOwnWorkDays } from './useOwnWorkDays';

/** Repeats the departure reminder on Home, since the phone may deliver it late or not at all. */
export function useTimeActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const nowMs = useNow();
  const day = useOwnWorkDays().data?.currentDay;
  const reminderAt = day ? getDepartureReminderInstant(day) : null;

  if (!day?.shift || reminderAt === null || nowMs < reminderAt) return [];
  return [
    {
      id: `departure-${day.date}`,
      urgency: 'high',
      since: reminderAt,
      icon: ClockIcon,
      tone: 'warning',
      title: t('time.reminder.title'),
      subtitle: t('time.reminder.body', { time: formatTime(day.shift.plannedEnd) }),
      onPress: () => openModule(navigation, 'time'),
      action: t('common.open'),
    },
  ];
}
