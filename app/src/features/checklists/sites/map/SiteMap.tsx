import { DEFAULT_SITE_RADIUS_METERS } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLivePosition } from '../../../../common/location/useLivePosition';
import { IconButton } from '../../../../components/IconButton';
import { AddIcon, ClipboardTextIcon, GpsIcon, MaximizeIcon, SearchIcon } from '../../../../components/icons';
import { layoutStyles } from '../../../../components/layoutStyles';
import { useHasPermission } from '../../../../data/session/sessionContexts';
import { formatSitesSubtitle } from '../siteText';
import { useSiteSummaries } from '../useSiteSummaries';
import { MapButton } from './MapButton';
import { MapScreen } from './MapScreen';
import { SiteMapPanel } from './SiteMapPanel';
import { createDraftPin, createSitePins } from './sitePins';
import { useLocateAction } from './useLocateAction';
import { useMapSelection } from './useMapSelection';

export function SiteMap({ params }: { params: { siteId?: string } | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageSites = useHasPermission('sites.manage');
  const canManageTemplates = useHasPermission('checklists.manage');
  const sitesQuery = useSiteSummaries();
  const livePosition = useLivePosition();
  const { position } = livePosition;
  const selection = useMapSelection(params, position);
  const locateAction = useLocateAction(livePosition, selection.showPosition);

  const sites = sitesQuery.data;
  const hasSites = !!sites?.length;
  const { bounds, siteId, point } = selection;
  const sitePins = useMemo(() => createSitePins(t, sites ?? [], siteId), [t, sites, siteId]);

  function handleAddPress(): void {
    navigation.navigate('SiteEditor', { center: point ?? position ?? undefined, initialBounds: bounds });
    if (point) selection.clearSelection();
  }

  return (
    <MapScreen
      title={t('sites.title')}
      subtitle={formatSitesSubtitle(t, sites)}
      actions={canManageSites && <IconButton icon={AddIcon} label={t('sites.add')} onPress={handleAddPress} />}
      map={{
        bounds,
        pins: point ? [...sitePins, createDraftPin(t, point, DEFAULT_SITE_RADIUS_METERS)] : sitePins,
        ownPosition: position,
        onPinPress: selection.selectSite,
        onPress: canManageSites ? selection.selectPoint : selection.clearSelection,
      }}
      controls={
        <>
          {canManageTemplates && (
            <MapButton
              icon={ClipboardTextIcon}
              label={t('sites.templates.title')}
              isLabelVisible
              onPress={() => navigation.navigate('ChecklistTemplates')}
            />
          )}
          <View style={layoutStyles.fill} />
          {hasSites && (
            <>
              <MapButton icon={SearchIcon} label={t('sites.search')} onPress={() => navigation.navigate('SiteList')} />
              <MapButton icon={MaximizeIcon} label={t('sites.map.showAll')} onPress={selection.showAllSites} />
            </>
          )}
          <MapButton icon={GpsIcon} tone="info" label={t('sites.map.locate')} {...locateAction} />
        </>
      }
    >
      <SiteMapPanel
        sitesQuery={sitesQuery}
        selection={selection}
        livePosition={livePosition}
        onAddPress={handleAddPress}
      />
    </MapScreen>
  );
}
