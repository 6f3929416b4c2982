import { createSearchIndex, formatMoney, type Dish } from '@kezek/domain';
import { Badge, Button, Text } from '@mantine/core';
import { Reserve, SearchNormal1 } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { ArchivedRecords } from '../../components/ArchivedRecords';
import { SearchInput } from '../../components/controls';
import { EmptyState } from '../../components/EmptyState';
import { RecordTable } from '../../components/RecordTable';
import { Section } from '../../components/Section';
import { useSession } from '../../data/contexts';
import { useActiveRecords } from '../../data/documents';

const PAGE_SIZE = 60;

export function DishSection({ emptyText, onEdit }: { emptyText: string; onEdit: (dish: Dish) => void }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { business } = useSession();
  const dishes = useActiveRecords('dishes');
  const categories = useActiveRecords('categories');
  const stations = useActiveRecords('stations');
  const [searchQuery, setSearchQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function describeDish({ categoryId, stationId, allergens }: Dish): string {
    const allergenNames = allergens.map((allergen) => t(`allergens.${allergen}`)).join(', ');
    const category = categories.find(({ id }) => id === categoryId);
    const station = stations.find(({ id }) => id === stationId);
    return [category?.name, station?.name, allergenNames].filter(Boolean).join(' · ');
  }

  function renderPrice(dish: Dish): ReactNode {
    return (
      <>
        {dish.onStop && (
          <Badge color="danger" miw="max-content">
            {t('dishes.stopped')}
          </Badge>
        )}
        <Text size="sm" fw={700} mx="sm">
          {formatMoney(dish.price, business.currency, locale)}
        </Text>
      </>
    );
  }

  const menuDishes = categories.flatMap(({ id }) => dishes.filter((dish) => dish.categoryId === id));
  const matches = createSearchIndex(menuDishes, (dish) => `${dish.name} ${describeDish(dish)}`)(searchQuery);

  return (
    <Section
      title={t('dishes.title')}
      actions={dishes.length > 0 && <SearchInput value={searchQuery} onChange={setSearchQuery} />}
    >
      {dishes.length === 0 && <EmptyState icon={Reserve} text={emptyText} />}
      {dishes.length > 0 && matches.length === 0 && (
        <EmptyState icon={SearchNormal1} text={t('common.states.noResultsTitle')} />
      )}
      <RecordTable
        collectionName="dishes"
        records={matches.slice(0, visibleCount)}
        describeRecord={describeDish}
        renderTrailing={renderPrice}
        onEdit={onEdit}
      />
      {matches.length > visibleCount && (
        <Button variant="light" onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          {t('dishes.showMore')}
        </Button>
      )}
      <ArchivedRecords collectionName="dishes" />
    </Section>
  );
}
