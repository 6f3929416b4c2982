import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { AddIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { combineQueries } from '../../data/queries/combineQueries';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { EmptyRequestList } from './EmptyRequestList';
import { FinishedRequestList } from './FinishedRequestList';
import { RequestCard } from './RequestCard';
import { useOpenRequests, useRequestTypes } from './requestQueries';
import { useRequestCaption } from './useRequestCaption';

const TABS = ['new', 'assigned', 'team', 'done'] as const;
/** No document id is empty. */
const ALL_TYPES = '';

export function RequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useRequestCaption();
  const openRequests = useOpenRequests();
  const types = useRequestTypes().data ?? [];
  const [{ tab, typeId }, setFilter] = useState<{ tab: (typeof TABS)[number]; typeId: string }>({
    tab: 'new',
    typeId: ALL_TYPES,
  });
  const [searchText, setSearchText] = useState('');
  // A message can be about a request on another tab, so it stays unread until that request is opened.
  useMarkReadWhileFocused(({ module, type }) => module === 'requests' && type !== 'requests.messageReceived');

  const tabRequests = (tab === 'done' ? undefined : openRequests.data?.[tab]) ?? [];
  const typeOptions = types
    .map(({ id, name }) => ({ value: id, label: name, count: tabRequests.filter((item) => item.typeId === id).length }))
    .filter(({ value, count }) => tab === 'done' || count > 0 || value === typeId);
  const selectedTypeId = types.find(({ id }) => id === typeId)?.id ?? null;

  return (
    <Screen
      title={t('modules.requests')}
      subtitle={caption}
      actions={
        <IconButton icon={AddIcon} label={t('requests.newRequest')} onPress={() => navigation.navigate('NewRequest')} />
      }
      toolbar={
        <>
          <SegmentedControl
            options={TABS.map((value) => ({
              value,
              label: t(`requests.tabs.${value}`),
              count: value === 'new' || value === 'assigned' ? openRequests.data?.[value].length : undefined,
            }))}
            value={tab}
            onChange={(value) => setFilter({ tab: value, typeId: ALL_TYPES })}
          />
          {typeOptions.length > 0 && (
            <ChipGroup
              options={[{ value: ALL_TYPES, label: t('common.all') }, ...typeOptions]}
              value={selectedTypeId ?? ALL_TYPES}
              onChange={(value) => setFilter({ tab, typeId: value })}
            />
          )}
          {tab === 'done' && <SearchField value={searchText} onChangeText={setSearchText} />}
        </>
      }
    >
      {tab === 'done' ? (
        <FinishedRequestList typeId={selectedTypeId} searchText={searchText} />
      ) : (
        <QueryList
          query={combineQueries([openRequests], () =>
            tabRequests.filter((request) => selectedTypeId === null || request.typeId === selectedTypeId),
          )}
          skeletonShape="cards"
          renderItem={(request) => <RequestCard request={request} isAssigneeShown={tab === 'team'} />}
          emptyState={<EmptyRequestList tab={tab} />}
        />
      )}
    </Screen>
  );
}
