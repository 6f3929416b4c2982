import { createSearchIndex } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LivePosition } from '../../../../common/location/useLivePosition';
import { QueryList } from '../../../../common/QueryList';
import { Screen } from '../../../../common/Screen';
import { Card } from '../../../../components/Card';
import { NoSearchResults } from '../../../../components/EmptyState';
import { IconButton } from '../../../../components/IconButton';
import { AddIcon } from '../../../../components/icons';
import { SearchField } from '../../../../components/SearchField';
import { combineQueries } from '../../../../data/queries/combineQueries';
import { useHasPermission } from '../../../../data/session/sessionContexts';
import { NoSitesState } from '../NoSitesState';
import { SiteRow } from '../SiteRow';
import { formatSitesSubtitle } from '../siteText';
import { useSiteSummaries } from '../useSiteSummaries';

interface SiteListProps extends Pick<LivePosition, 'position'> {
  title: string;
  header?: ReactElement;
  onSitePress: (siteId: string) => void;
}

/** A screen of all sites by name, with search. */
export function SiteList({ title, header, position, onSitePress }: SiteListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageSites = useHasPermission('sites.manage');
  const sitesQuery = useSiteSummaries();
  const [searchText, setSearchText] = useState('');
  const searchSites = useMemo(() => createSearchIndex(sitesQuery.data ?? [], ({ name }) => name), [sitesQuery.data]);
  const handleAddPress = (): void => navigation.navigate('SiteEditor', { center: position ?? undefined });

  return (
    <Screen
      title={title}
      subtitle={formatSitesSubtitle(t, sitesQuery.data)}
      actions={canManageSites && <IconButton icon={AddIcon} label={t('sites.add')} onPress={handleAddPress} />}
      toolbar={<SearchField value={searchText} onChangeText={setSearchText} />}
    >
      <QueryList
        query={combineQueries([sitesQuery], () => searchSites(searchText))}
        header={header}
        renderItem={(site) => (
          <Card variant="row">
            <SiteRow site={site} position={position} onPress={onSitePress} />
          </Card>
        )}
        emptyState={sitesQuery.data?.length ? <NoSearchResults /> : <NoSitesState onAddPress={handleAddPress} />}
      />
    </Screen>
  );
}
