import { calculateDistanceMeters, isWithinRadius, type Coordinates, type Site } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { EditIcon, LocationIcon, LocationOffIcon, SettingsIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import type { SiteSummary } from './useSiteSummaries';

interface SitePositionProps {
  site: Site;
  position: Coordinates | null;
}

export function SitePresenceChip({ site, position }: SitePositionProps): ReactNode {
  const { t } = useTranslation();

  if (!position) return null;
  if (isWithinRadius(position, site))
    return <StatusChip tone="success" icon={LocationIcon} label={t('sites.inside')} />;
  return <StatusChip icon={LocationOffIcon} label={t('sites.outside')} />;
}

/** `Radius 100 m · 58 m from you` */
export function SiteDistanceText({ site, position }: SitePositionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distance = position && formatDistance(calculateDistanceMeters(position, site));

  return (
    <Text variant="caption" tone="neutral" isTabular>
      {t('sites.radius', { distance: formatDistance(site.radiusM) })}
      {distance && ` · ${t('sites.distanceFromUser', { distance })}`}
    </Text>
  );
}

/** Opens the earliest unsent checklist and, for an inspector, the editor. Returns null if there is neither. */
export function useSiteActions(site: SiteSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasPermission('sites.manage');
  const nextEntry = site.checklists.find(({ status }) => status !== 'done');
  const editProps = {
    icon: SettingsIcon,
    label: t('sites.edit'),
    onPress: () => navigation.navigate('SiteEditor', { siteId: site.id }),
  };

  if (!nextEntry) return canManage ? <Button {...editProps} variant="secondary" /> : null;
  return (
    <View style={layoutStyles.row}>
      {canManage && <IconButton {...editProps} variant="secondary" />}
      <Button
        label={t('sites.fillChecklist')}
        icon={EditIcon}
        style={layoutStyles.fill}
        onPress={() =>
          navigation.navigate('ChecklistFill', { checklistId: nextEntry.checklist.id, date: nextEntry.date })
        }
      />
    </View>
  );
}
