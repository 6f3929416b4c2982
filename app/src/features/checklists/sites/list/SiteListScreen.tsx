import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivePosition } from '../../../../common/location/useLivePosition';
import { SiteList } from './SiteList';

/** Selects a site and returns to the map. */
export function SiteListScreen(): ReactNode {
  const { t } = useTranslation();
  const { position } = useLivePosition();
  const navigation = useNavigation();
  const handleSitePress = useCallback(
    (siteId: string) => navigation.navigate('SiteMap', { siteId }, { pop: true }),
    [navigation],
  );

  return <SiteList title={t('sites.listTitle')} position={position} onSitePress={handleSitePress} />;
}
