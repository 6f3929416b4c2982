import { createSearchIndex, getCalendarDate } from '@kezek/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadMoreButton } from '../../common/LoadMoreButton';
import { QueryList } from '../../common/QueryList';
import { NoSearchResults } from '../../components/EmptyState';
import { SectionTitle } from '../../components/SectionTitle';
import { combineQueries } from '../../data/queries/combineQueries';
import type { PagedLiveQuery } from '../../data/queries/usePagedLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';

interface DatedItem {
  id: string;
  at: number;
}

/** A day's heading has the date as its id, and no item. */
interface Row<Item> {
  id: string;
  item?: Item;
}

interface DayGroupedListProps<Item> {
  /** Newest first. */
  query: PagedLiveQuery<Item>;
  searchQuery: string;
  /** Must be stable, or the search index is rebuilt on every keystroke. */
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

function insertDayHeadings<Item extends DatedItem>(entries: { item: Item; date: string }[]): Row<Item>[] {
  return entries.flatMap(({ item, date }, index) => {
    const row = { id: item.id, item };
    return entries[index - 1]?.date === date ? [row] : [{ id: date }, row];
  });
}

/** A paged list under day headings. Search covers the loaded pages, and a button loads the next one. */
export function DayGroupedList<Item extends DatedItem>({
  query,
  searchQuery,
  getSearchText,
  renderItem,
  emptyState,
}: DayGroupedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { timezone } = useSession().business;
  const isSearching = searchQuery.trim() !== '';

  const searchEntries = useMemo(() => {
    const entries = (query.data ?? []).map((item) => ({ item, date: getCalendarDate(item.at, timezone) }));
    return createSearchIndex(entries, ({ item }) => getSearchText(item));
  }, [query.data, timezone, getSearchText]);

  const loadMoreButton = (
    <LoadMoreButton query={query} label={t(isSearching ? 'alerts.searchOlder' : 'alerts.showOlder')} />
  );

  return (
    <QueryList
      query={combineQueries([query], () => insertDayHeadings(searchEntries(searchQuery)))}
      getItemType={({ item }) => (item ? 'item' : 'heading')}
      renderItem={({ id, item }) => (item ? renderItem(item) : <SectionTitle>{formatDay(id)}</SectionTitle>)}
      footer={loadMoreButton}
      emptyState={isSearching ? <NoSearchResults>{loadMoreButton}</NoSearchResults> : emptyState}
    />
  );
}
