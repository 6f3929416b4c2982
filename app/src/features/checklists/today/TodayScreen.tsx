import { selectCurrentSite } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationProblemNotice } from '../../../common/location/LocationProblemNotice';
import { useLivePosition } from '../../../common/location/useLivePosition';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ChartIcon, ClipboardIcon, MapIcon } from '../../../components/icons';
import { SectionTitle } from '../../../components/SectionTitle';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { useBusinessDate } from '../../../data/useNow';
import { SiteRow } from '../sites/SiteRow';
import { useSiteSummaries } from '../sites/useSiteSummaries';
import { CurrentSiteCard } from './CurrentSiteCard';
import { EarlierDraftList } from './EarlierDraftList';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const today = useBusinessDate();
  const isInspector = useHasPermission('checklists.manage');
  const livePosition = useLivePosition();
  const sitesQuery = useSiteSummaries();
  const [selectedSiteId, setSelectedSiteId] = useState<string>();

  const { position } = livePosition;
  const { data: sites = [] } = sitesQuery;
  const todayChecklists = sites.flatMap(({ checklists }) => checklists);
  const currentSite = sites.find(({ id }) => id === selectedSiteId) ?? selectCurrentSite(sites, position);
  const hasChecklists = todayChecklists.length > 0 && currentSite !== undefined;
  const otherSites = hasChecklists ? sites.filter((site) => site !== currentSite) : [];

  const header = (
    <>
      {hasChecklists && <LocationProblemNotice livePosition={livePosition} />}
      {hasChecklists && <CurrentSiteCard site={currentSite} position={position} />}
      {sitesQuery.data && <EarlierDraftList todayChecklists={todayChecklists} />}
      {otherSites.length > 0 && <SectionTitle>{t('checklists.today.otherSites')}</SectionTitle>}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={ClipboardIcon}
      title={t('sites.nothingDue')}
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
        query={combineQueries([sitesQuery], () => otherSites)}
        header={header}
        renderItem={(site) => (
          <Card variant="row">
            <SiteRow site={site} position={position} onPress={setSelectedSiteId} />
          </Card>
        )}
        emptyState={hasChecklists ? <></> : emptyState}
      />
    </Screen>
  );
}
