import { combineAllergyNotes, createSearchIndex, sortByName, type Dish } from '@kezek/domain';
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
import { AllergyNotice } from '../AllergyNotice';
import { useCategories, useDishes } from '../useMenu';
import { DishRow } from './DishRow';
import { countPortions, listDraftLines, type OrderDraft } from './orderDraft';

/** No document has an empty id. */
const ALL_CATEGORIES = '';

interface MenuListProps {
  draft: OrderDraft;
  /** From the table session's earlier orders. */
  tableAllergy: string | null;
  onAdd: (dish: Dish) => void;
  onRemove: (dish: Dish) => void;
}

/** The menu by category. A search always covers the whole menu. */
export function MenuList({ draft, tableAllergy, onAdd, onRemove }: MenuListProps): ReactNode {
  const { t } = useTranslation();
  const dishes = useDishes();
  const categories = useCategories();
  const [{ searchText, categoryId }, setFilter] = useState({ searchText: '', categoryId: ALL_CATEGORIES });
  const allergy = combineAllergyNotes([tableAllergy, draft.guestAllergy.trim()]);

  const searchDishes = useMemo(() => {
    const sortIndexes = new Map(categories.data?.map((category) => [category.id, category.sortIndex]));
    const getSortIndex = (dish: Dish): number => sortIndexes.get(dish.categoryId) ?? 0;
    const sortedDishes = sortByName(dishes.data ?? []).sort(
      (first, second) => getSortIndex(first) - getSortIndex(second),
    );
    return createSearchIndex(sortedDishes, (dish) => dish.name);
  }, [dishes.data, categories.data]);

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
        header={allergy ? <AllergyNotice allergy={allergy} /> : undefined}
        renderItem={(dish) => (
          <DishRow
            dish={dish}
            qty={countPortions(listDraftLines(draft), dish.id)}
            submittedQty={countPortions(draft.submission?.lines ?? [], dish.id)}
            onAdd={onAdd}
            onRemove={onRemove}
          />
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
