import { getNotificationModule, getVisibleModules, type StaffNotification } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../common/Screen';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { BellIcon, TickCircleIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useUnreadNotifications } from '../../data/useUnreadNotifications';
import { useMarkAllRead, useNotifications, type NotificationFilter } from './alertQueries';
import { DayGroupedList } from './DayGroupedList';
import { getPresenter, NOTIFICATION_TYPES } from './notificationPresenters';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

function NotificationFilters({
  filter,
  onChange,
}: {
  filter: NotificationFilter;
  onChange: (filter: NotificationFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const notifyingModules = getVisibleModules(useSession()).filter((moduleName) =>
    NOTIFICATION_TYPES.some((type) => getNotificationModule(type) === moduleName),
  );
  const types = NOTIFICATION_TYPES.filter((type) => getNotificationModule(type) === filter.scope);

  return (
    <>
      <ChipGroup<NotificationFilter['scope']>
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'unread', label: t('alerts.unread') },
          ...notifyingModules.map((value) => ({ value, label: t(`modules.${value}`) })),
        ]}
        value={filter.scope}
        onChange={(scope) => onChange({ scope, type: 'all' })}
      />
      {types.length > 1 && (
        <ChipGroup<NotificationFilter['type']>
          options={[
            { value: 'all', label: t('alerts.allTypes') },
            ...types.map((value) => ({ value, label: t(getPresenter(value).labelKey) })),
          ]}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      )}
    </>
  );
}

export function NotificationsSection({ sectionSwitch }: { sectionSwitch: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<NotificationFilter>({ scope: 'all', type: 'all' });
  const [searchQuery, setSearchQuery] = useState('');
  const notifications = useNotifications(filter);
  const hasUnread = Boolean(useUnreadNotifications().data?.length);
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification(useNavigation());

  const getSearchText = useCallback(
    ({ type, params }: StaffNotification) =>
      Object.values(getPresenter(type).formatText(params, t, formatters)).join(' '),
    [t, formatters],
  );

  return (
    <Screen
      title={t('alerts.title')}
      actions={
        hasUnread && (
          <IconButton
            icon={TickCircleIcon}
            label={t('alerts.markAllRead')}
            isDisabled={!isOnline || markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
      toolbar={
        <>
          {sectionSwitch}
          <SearchField value={searchQuery} onChangeText={setSearchQuery} />
          <NotificationFilters filter={filter} onChange={setFilter} />
        </>
      }
    >
      <DayGroupedList
        query={notifications}
        searchQuery={searchQuery}
        getSearchText={getSearchText}
        renderItem={(notification) => <NotificationRow notification={notification} onPress={openNotification} />}
        emptyState={
          filter.scope === 'unread' ? (
            <EmptyState
              icon={TickCircleIcon}
              tone="success"
              title={t('alerts.allReadTitle')}
              text={t('alerts.allReadText')}
            />
          ) : (
            <EmptyState icon={BellIcon} title={t('alerts.emptyTitle')} text={t('alerts.emptyText')} />
          )
        }
      />
    </Screen>
  );
}
