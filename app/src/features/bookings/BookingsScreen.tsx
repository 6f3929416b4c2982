import { countUnreadMessages } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentThreads } from '../../common/conversation/threadQueries';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { AddIcon, ScanIcon } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useBusinessDate } from '../../data/useNow';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { BookingTimeline } from './BookingTimeline';
import { ClientChatList } from './ClientChatList';
import { DayStrip } from './DayStrip';

type BookingsTab = 'schedule' | 'clients';

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { employee } = useSession();
  const navigation = useNavigation();
  const today = useBusinessDate();
  const recentChats = useRecentThreads('client').data ?? [];
  const unreadChatCount = recentChats.filter((thread) => countUnreadMessages(thread, employee.id) > 0).length;
  const [tab, setTab] = useState<BookingsTab>('schedule');
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const isSchedule = tab === 'schedule';
  useMarkReadWhileFocused(({ module, type }) => {
    if (type === 'bookings.clientMessageReceived') return !isSchedule;
    // A message can be about another day's booking, so it stays unread until that booking is opened.
    return isSchedule && module === 'bookings' && type !== 'bookings.messageReceived';
  });

  return (
    <Screen
      title={t('modules.bookings')}
      subtitle={formatDate(isSchedule ? date : today, 'long')}
      actions={
        <IconButton
          icon={AddIcon}
          label={t('bookings.newBooking')}
          onPress={() => navigation.navigate('NewBooking', { date })}
        />
      }
      toolbar={
        <>
          <SegmentedControl<BookingsTab>
            options={[
              { value: 'schedule', label: t('bookings.tabs.schedule') },
              { value: 'clients', label: t('bookings.tabs.clients'), count: unreadChatCount },
            ]}
            value={tab}
            onChange={setTab}
          />
          {isSchedule && <DayStrip today={today} value={date} onChange={setChosenDate} />}
        </>
      }
      footer={
        isSchedule && (
          <Button
            label={t('bookings.pass.scan')}
            icon={ScanIcon}
            onPress={() => navigation.navigate('BookingScanner')}
          />
        )
      }
    >
      {isSchedule ? <BookingTimeline key={date} date={date} /> : <ClientChatList />}
    </Screen>
  );
}
