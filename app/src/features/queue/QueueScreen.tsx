import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../common/Screen';
import { IconButton } from '../../components/IconButton';
import { AddIcon } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { NewTicketSheet } from './NewTicketSheet';
import { TicketListTab } from './TicketListTab';
import { useOfferedServices, useQueue } from './useQueue';
import { useQueueCaption } from './useQueueCaption';
import { WindowActionButton } from './WindowActionButton';
import { WindowTab } from './WindowTab';

type QueueTab = 'window' | 'tickets';

export function QueueScreen({ route }: StaticScreenProps<{ tab?: QueueTab } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useQueueCaption();
  const queue = useQueue();
  const services = useOfferedServices().data ?? [];
  const [isCreatingTicket, setIsCreatingTicket] = useState(false);
  useMarkReadWhileFocused((notification) => notification.module === 'queue');

  const tab = route.params?.tab ?? 'window';
  const ownWindow = tab === 'window' ? queue.data?.ownWindow : undefined;

  return (
    <Screen
      title={t('modules.queue')}
      subtitle={ownWindow?.label ?? caption}
      actions={
        services.length > 0 && (
          <IconButton icon={AddIcon} label={t('queue.newTicket.title')} onPress={() => setIsCreatingTicket(true)} />
        )
      }
      toolbar={
        <SegmentedControl<QueueTab>
          options={[
            { value: 'window', label: t('queue.windowTab') },
            { value: 'tickets', label: t('queue.ticketsTab') },
          ]}
          value={tab}
          onChange={(value) => navigation.navigate('Queue', { tab: value })}
        />
      }
      footer={queue.data && ownWindow && <WindowActionButton queue={queue.data} windowId={ownWindow.id} />}
    >
      {tab === 'window' ? <WindowTab queue={queue} /> : <TicketListTab queue={queue} />}
      {isCreatingTicket && <NewTicketSheet services={services} onClose={() => setIsCreatingTicket(false)} />}
    </Screen>
  );
}
