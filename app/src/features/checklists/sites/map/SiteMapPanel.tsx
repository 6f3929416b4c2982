import { calculateDistanceMeters } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LivePosition } from '../../../../common/location/useLivePosition';
import { QueryFallback } from '../../../../common/QueryFallback';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { AddIcon, ChevronDownIcon, LocationAddIcon } from '../../../../components/icons';
import { layoutStyles } from '../../../../components/layoutStyles';
import { ListRow } from '../../../../components/ListRow';
import { SkeletonRow } from '../../../../components/Skeleton';
import type { LiveQuery } from '../../../../data/queries/useLiveQuery';
import { useFormatters } from '../../../../data/useFormatters';
import { NoSitesState } from '../NoSitesState';
import type { SiteSummary } from '../useSiteSummaries';
import { MapPanel } from './MapPanel';
import { OverviewPanel } from './OverviewPanel';
import { SitePanel } from './SitePanel';
import type { MapSelection } from './useMapSelection';

interface SiteMapPanelProps {
  sitesQuery: LiveQuery<SiteSummary[]>;
  selection: MapSelection;
  livePosition: LivePosition;
  onAddPress: () => void;
}

/** Chooses the site map's panel from the query's state and the selection. */
export function SiteMapPanel({ sitesQuery, selection, livePosition, onAddPress }: SiteMapPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { data: sites = [], status } = sitesQuery;
  const { position } = livePosition;
  const selectedSite = sites.find(({ id }) => id === selection.siteId);

  if (selectedSite) return <SitePanel site={selectedSite} livePosition={livePosition} />;

  if (selection.point) {
    const distance = position && formatDistance(calculateDistanceMeters(position, selection.point));
    return (
      <MapPanel footer={<Button label={t('sites.map.addHere')} icon={AddIcon} onPress={onAddPress} />}>
        <ListRow
          icon={LocationAddIcon}
          title={t('sites.map.selectedPoint')}
          subtitle={distance ? t('sites.distanceFromUser', { distance }) : undefined}
          trailing={
            <IconButton
              icon={ChevronDownIcon}
              variant="secondary"
              label={t('common.close')}
              onPress={selection.clearSelection}
            />
          }
        />
      </MapPanel>
    );
  }

  if (sites.length > 0) {
    return <OverviewPanel sites={sites} livePosition={livePosition} onSitePress={selection.selectSite} />;
  }

  if (status === 'loading') {
    return (
      <MapPanel>
        <View accessible role="progressbar" aria-label={t('common.loading')} style={layoutStyles.stack}>
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </View>
      </MapPanel>
    );
  }

  return (
    <MapPanel>
      {status === 'ready' ? (
        <NoSitesState onAddPress={onAddPress} />
      ) : (
        <QueryFallback query={sitesQuery} skeletonShape="rows" />
      )}
    </MapPanel>
  );
}
