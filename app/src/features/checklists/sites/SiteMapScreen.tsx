import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/Services';
import { SiteMapFallback } from './list/SiteMapFallback';
import { SiteMap } from './map/SiteMap';

export function SiteMapScreen({ route: { params } }: StaticScreenProps<{ siteId?: string } | undefined>): ReactNode {
  return useServices().map.isAvailable ? <SiteMap params={params} /> : <SiteMapFallback siteId={params?.siteId} />;
}
