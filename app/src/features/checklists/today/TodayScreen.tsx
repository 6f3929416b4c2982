import {
  calculateDistanceMeters,
  countRuns,
  groupRunsBySiteId,
  selectCurrentSite,
  sortByName,
  type Site,
} from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationProblemNotice } from '../../../common/location/LocationProblemNotice';
import { useLivePosition } from '../../../common/location/useLivePosition';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ChartIcon, ClipboardIcon, MapIcon } from '../../../components/icons';
import { SectionTitle } from '../../../components/SectionTitle';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { useBusinessDate } from '../../../data/useNow';
import { useSites } from '../../../data/useSites';
import { formatSentCount } from '../useChecklistCaption';
import { useTodayChecklists } from '../useTodayChecklists';
import { CurrentSiteCard } from './CurrentSiteCard';
import { EarlierDraftList } from './EarlierDraftList';
import { OtherSiteRow } from './OtherSiteRow';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatters();
  const navigation = useNavigation();
  const today = useBusinessDate();
  const isInspector = useHasPermission('checklists.manage');
  const livePosition = useLivePosition();
  const sitesQuery = useSites();
  const checklistsQuery = useTodayChecklists();
  const [selectedSiteId, setSelectedSiteId] = useState<string>();

  const { position } = livePosition;
  const sites = useMemo(() => sortByName(sitesQuery.data ?? []), [sitesQuery.data]);
  const checklistsBySiteId = useMemo(() => groupRunsBySiteId(checklistsQuery.data ?? []), [checklistsQuery.data]);
  const currentSite = sites.find(({ id }) => id === selectedSiteId) ?? selectCurrentSite(sites, position);
  const hasChecklists = checklistsBySiteId.size > 0 && currentSite !== undefined;
  const otherSites = hasChecklists ? sites.filter((site) => site !== currentSite) : [];

  function renderSite(site: Site): ReactElement {
    const checklists = checklistsBySiteId.get(site.id) ?? [];
    const { done, pending, overdue } = countRuns(checklists);

    return (
      <OtherSiteRow
        siteId={site.id}
        name={site.name}
        progressText={formatSentCount(t, checklists)}
        distanceText={position && formatDistance(calculateDistanceMeters(position, site))}
        doneCount={done}
        pendingCount={pending}
        overdueCount={overdue}
        onSelect={setSelectedSiteId}
      />
    );
  }

  const header = (
    <>
      {hasChecklists && <LocationProblemNotice livePosition={livePosition} />}
      {hasChecklists && (
        <CurrentSiteCard
          site={currentSite}
          position={position}
          checklists={checklistsBySiteId.get(currentSite.id) ?? []}
        />
      )}
      {checklistsQuery.data && <EarlierDraftList todayChecklists={checklistsQuery.data} />}
      {otherSites.length > 0 && <SectionTitle>{t('checklists.today.otherSites')}</SectionTitle>}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={ClipboardIcon}
      title={t('checklists.today.emptyTitle')}
      text={t(isInspector ? 'checklists.today.emptyInspectorText' : 'checklists.today.emptyText')}
    />
  );

  return (
    <Screen
      title={t('modules.checklists')}
      subtitle={formatDate(today, 'long')}
      actions={
        isInspector && (
          <IconButton
            icon={ChartIcon}
            label={t('checklists.analytics.title')}
            onPress={() => navigation.navigate('SiteAnalytics')}
          />
        )
      }
      footer={
        <Button label={t('checklists.today.siteMap')} icon={MapIcon} onPress={() => navigation.navigate('SiteMap')} />
      }
    >
      {/* The key returns the list to its top, where the selected site is shown. */}
      <QueryList
        key={selectedSiteId}
        query={combineQueries([sitesQuery, checklistsQuery], () => otherSites)}
        header={header}
        renderItem={renderSite}
        emptyState={hasChecklists ? <></> : emptyState}
      />
    </Screen>
  );
}
