import { createSearchIndex, sortStopList } from '@kezek/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { EmptyState, NoSearchResults } from '../../../components/EmptyState';
import { DishIcon } from '../../../components/icons';
import { SearchField } from '../../../components/SearchField';
import { combineQueries } from '../../../data/queries/combineQueries';
import type { SectionProps } from '../SectionProps';
import { useDishes } from '../useMenu';
import { StopListRow } from './StopListRow';
import { usePausedList } from './usePausedList';

export function StopListSection({ sectionSwitch, actions }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const dishes = useDishes();
  const { items: shownDishes, pressedIds, handlePress } = usePausedList(dishes.data);
  const searchDishes = useMemo(
    () => createSearchIndex(sortStopList(shownDishes ?? []), (dish) => dish.name),
    [shownDishes],
  );

  const stoppedCount = dishes.data?.filter((dish) => dish.onStop).length;
  const subtitle = stoppedCount
    ? t('kitchen.stopList.stoppedCount', { count: stoppedCount })
    : t('kitchen.stopList.allOnSale');

  return (
    <Screen
      title={t('kitchen.sections.stopList')}
      subtitle={dishes.data?.length ? subtitle : undefined}
      actions={actions}
      toolbar={
        <>
          {sectionSwitch}
          <SearchField value={searchQuery} onChangeText={setSearchQuery} />
        </>
      }
    >
      <QueryList
        query={combineQueries([dishes], () => searchDishes(searchQuery))}
        renderItem={(dish) => (
          <StopListRow dish={dish} isPressed={pressedIds.includes(dish.id)} onPress={handlePress} />
        )}
        emptyState={
          dishes.data?.length ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon={DishIcon}
              title={t('kitchen.stopList.emptyTitle')}
              text={t('kitchen.stopList.emptyText')}
            />
          )
        }
      />
    </Screen>
  );
}
