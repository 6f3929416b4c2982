import type { Coordinates } from '@kezek/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationProblemNotice } from '../../../../common/location/LocationProblemNotice';
import { useLivePosition } from '../../../../common/location/useLivePosition';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Card } from '../../../../components/Card';
import { ClipboardTextIcon, MapIcon } from '../../../../components/icons';
import { layoutStyles } from '../../../../components/layoutStyles';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { useHasPermission } from '../../../../data/session/sessionContexts';
import { SiteChecklists } from '../SiteChecklists';
import { SiteDistanceText, SitePresenceChip, useSiteActions } from '../siteDetails';
import { useSiteSummaries, type SiteSummary } from '../useSiteSummaries';
import { SiteList } from './SiteList';

interface SiteSheetProps {
  site: SiteSummary;
  position: Coordinates | null;
  onClose: () => void;
}

function SiteSheet({ site, position, onClose }: SiteSheetProps): ReactNode {
  const actions = useSiteActions(site);

  return (
    <BottomSheet title={site.name} onClose={onClose} footer={actions}>
      <View style={layoutStyles.wrappingRow}>
        <SitePresenceChip site={site} position={position} />
        <SiteDistanceText site={site} position={position} />
      </View>
      <SiteChecklists site={site} />
    </BottomSheet>
  );
}

/** Replaces the site map in a build with no Maps key: the list, with the selected site in a sheet. */
export function SiteMapFallback({ siteId }: { siteId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const canManageTemplates = useHasPermission('checklists.manage');
  const livePosition = useLivePosition();
  const selectedSite = useSiteSummaries().data?.find(({ id }) => id === siteId);
  const selectSite = useCallback((id?: string) => navigation.navigate('SiteMap', { siteId: id }), [navigation]);

  return (
    <>
      <SiteList
        title={t('sites.title')}
        position={livePosition.position}
        onSitePress={selectSite}
        header={
          <>
            <Notice
              tone="info"
              icon={MapIcon}
              title={t('sites.map.unavailableTitle')}
              text={t('sites.map.unavailableText')}
            />
            <LocationProblemNotice livePosition={livePosition} />
            {canManageTemplates && (
              <Card variant="row" onPress={() => navigation.navigate('ChecklistTemplates')}>
                <ListRow
                  icon={ClipboardTextIcon}
                  tone="neutral"
                  title={t('sites.templates.title')}
                  subtitle={t('sites.templates.subtitle')}
                  hasChevron
                />
              </Card>
            )}
          </>
        }
      />
      {/* A sheet is a modal, which would stay above the screens that it opens. */}
      {selectedSite && isFocused && (
        <SiteSheet site={selectedSite} position={livePosition.position} onClose={() => selectSite()} />
      )}
    </>
  );
}
