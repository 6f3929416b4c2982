import { createSearchIndex, sortByName, type Dish } from '@kezek/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryList } from '../../../common/QueryList';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState, NoSearchResults } from '../../../components/EmptyState';
import { MenuIcon } from '../../../components/icons';
import { SearchField } from '../../../components/SearchField';
import { combineQueries } from '../../../data/queries/combineQueries';
import { GAP, GUTTER } from '../../../theme/theme';
import { useCategories, useDishes } from '../useMenu';
import { DishRow } from './DishRow';
import type { DraftLine } from './orderDraft';

/** No document has an empty id. */
const ALL_CATEGORIES = '';

interface MenuListProps {
  lines: DraftLine[];
  onAdd: (dish: Dish) => void;
  onRemove: (dish: Dish) => void;
}

/** The menu by category. A search always covers the whole menu. */
export function MenuList({ lines, onAdd, onRemove }: MenuListProps): ReactNode {
  const { t } = useTranslation();
  const dishes = useDishes();
  const categories = useCategories();
  const [{ searchText, categoryId }, setFilter] = useState({ searchText: '', categoryId: ALL_CATEGORIES });

  const searchDishes = useMemo(() => {
    const sortIndexes = new Map(categories.data?.map((category) => [category.id, category.sortIndex]));
    const getSortIndex = (dish: Dish): number => sortIndexes.get(dish.categoryId) ?? 0;
    const sortedDishes = sortByName(dishes.data ?? []).sort(
      (first, second) => getSortIndex(first) - getSortIndex(second),
    );
    return createSearchIndex(sortedDishes, (dish) => dish.name);
  }, [dishes.data, categories.data]);

  const quantitiesByDishId = new Map<string, number>();
  for (const { dishId, qty } of lines) quantitiesByDishId.set(dishId, (quantitiesByDishId.get(dishId) ?? 0) + qty);

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label={t('orders.editor.search')}
          value={searchText}
          onChangeText={(text) => setFilter({ searchText: text, categoryId: ALL_CATEGORIES })}
        />
        <ChipGroup
          options={[
            { value: ALL_CATEGORIES, label: t('common.all') },
            ...(categories.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={categoryId}
          onChange={(id) => setFilter({ searchText: '', categoryId: id })}
        />
      </View>
      <QueryList
        // Remounting scrolls a new category or search back to its first dish.
        key={`${categoryId}:${searchText !== ''}`}
        query={combineQueries([dishes, categories], () =>
          searchDishes(searchText).filter((dish) => categoryId === ALL_CATEGORIES || dish.categoryId === categoryId),
        )}
        renderItem={(dish) => (
          <DishRow dish={dish} qty={quantitiesByDishId.get(dish.id) ?? 0} onAdd={onAdd} onRemove={onRemove} />
        )}
        emptyState={
          searchText ? (
            <NoSearchResults />
          ) : (
            <EmptyState icon={MenuIcon} title={t('orders.editor.noMenuTitle')} text={t('orders.editor.noMenuText')} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP } });
