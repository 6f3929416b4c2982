import { formatAccessCode, getPassVerdict, matchesSearchQuery, type VisitPass } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { EmptyState, NoSearchResults } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IdCardIcon, ProfileAddIcon, ScanIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { combineQueries } from '../../data/queries/combineQueries';
import { useNow } from '../../data/useNow';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { PassCard } from './PassCard';
import { RefusePassSheet } from './RefusePassSheet';
import { usePassCaption } from './usePassCaption';
import { PASS_LIST_NAMES, usePassLists, type PassListName } from './usePassLists';

function getPassSearchText({ visitorName, purpose, hostName, code }: VisitPass): string {
  return [visitorName, purpose, hostName, code, formatAccessCode(code)].join(' ');
}

export function PassesScreen({ route }: StaticScreenProps<{ tab?: PassListName } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const caption = usePassCaption();
  const passLists = usePassLists();
  const [searchQuery, setSearchQuery] = useState('');
  const [refusedPass, setRefusedPass] = useState<VisitPass | null>(null);

  const tab = route.params?.tab ?? 'expected';
  const visiblePasses = combineQueries([passLists], (lists) =>
    lists[tab].filter((pass) => matchesSearchQuery(getPassSearchText(pass), searchQuery)),
  );
  useMarkReadWhileFocused(
    ({ type }) =>
      (type === 'passes.approvalRequested' && (tab === 'pending' || passLists.data?.pending.length === 0)) ||
      (type === 'passes.visitExpected' && tab === 'expected'),
  );

  return (
    <Screen
      title={t('modules.passes')}
      subtitle={caption}
      actions={
        <IconButton
          icon={ProfileAddIcon}
          label={t('passes.walkIn.title')}
          onPress={() => navigation.navigate('WalkInPass')}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={PASS_LIST_NAMES.map((value) => ({
              value,
              label: t(`passes.lists.${value}.tab`),
              count: passLists.data?.[value].length,
            }))}
            value={tab}
            onChange={(value) => navigation.navigate('Passes', { tab: value })}
          />
          <SearchField value={searchQuery} onChangeText={setSearchQuery} />
        </>
      }
      footer={<Button label={t('passes.scan')} icon={ScanIcon} onPress={() => navigation.navigate('PassScanner')} />}
    >
      <QueryList
        query={visiblePasses}
        skeletonShape="cards"
        renderItem={(pass) => (
          <PassCard pass={pass} isExpired={getPassVerdict(pass, nowMs) === 'expired'} onRefusePress={setRefusedPass} />
        )}
        emptyState={
          searchQuery.trim() ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon={IdCardIcon}
              title={t(`passes.lists.${tab}.emptyTitle`)}
              text={t(`passes.lists.${tab}.emptyText`)}
            />
          )
        }
      />
      {refusedPass && <RefusePassSheet pass={refusedPass} onClose={() => setRefusedPass(null)} />}
    </Screen>
  );
}
