import { matchesSearchQuery, type GuestMenu, type GuestMenuSection } from '@kezek/domain';
import { Reserve, SearchNormal1 } from 'iconsax-reactjs';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartLine } from './cart';
import { DishRow, type QuantityChangeHandler } from './DishRow';
import { MessageState } from './states';

interface MenuProps {
  menu: GuestMenu;
  lines: CartLine[];
  isLocked: boolean;
  onQuantityChange: QuantityChangeHandler;
}

function filterSections(
  sections: GuestMenuSection[],
  sectionId: string | null,
  searchQuery: string,
): GuestMenuSection[] {
  return sections
    .filter((section) => sectionId === null || section.id === sectionId)
    .map((section) => ({
      ...section,
      dishes: section.dishes.filter((dish) => matchesSearchQuery(`${section.name} ${dish.name}`, searchQuery)),
    }))
    .filter((section) => section.dishes.length > 0);
}

export function Menu({ menu, lines, isLocked, onQuantityChange }: MenuProps): ReactNode {
  const { t } = useTranslation('guest');
  const [filter, setFilter] = useState<{ sectionId: string | null; searchQuery: string }>({
    sectionId: null,
    searchQuery: '',
  });
  const sections = filterSections(menu.sections, filter.sectionId, filter.searchQuery);
  const qtyByDishId = new Map(lines.map(({ dish, qty }) => [dish.id, qty]));
  const searchFieldRef = useRef<HTMLLabelElement>(null);

  function selectSection(sectionId: string | null): void {
    setFilter({ sectionId, searchQuery: '' });
    searchFieldRef.current?.scrollIntoView({ block: 'nearest' });
  }

  if (menu.sections.length === 0)
    return <MessageState icon={Reserve} title={t('menu.empty')} text={t('menu.emptyText')} />;
  return (
    <>
      <label ref={searchFieldRef} className="row search-field">
        <SearchNormal1 size={18} />
        <input
          type="search"
          aria-label={t('menu.search')}
          placeholder={t('menu.search')}
          value={filter.searchQuery}
          onChange={(event) => setFilter({ sectionId: null, searchQuery: event.target.value })}
        />
      </label>
      <nav className="chip-bar">
        {[{ id: null, name: t('menu.all') }, ...menu.sections].map(({ id, name }) => (
          <button key={id} className="chip" aria-pressed={id === filter.sectionId} onClick={() => selectSection(id)}>
            {name}
          </button>
        ))}
      </nav>
      {sections.length === 0 && (
        <MessageState icon={SearchNormal1} title={t('menu.noResults')} text={t('menu.noResultsText')} />
      )}
      {sections.map((section) => (
        <fieldset key={section.id} className="menu-section" disabled={isLocked}>
          <legend>
            <h2>{section.name}</h2>
          </legend>
          <ul className="card dish-list">
            {section.dishes.map((dish) => (
              <DishRow
                key={dish.id}
                dish={dish}
                qty={qtyByDishId.get(dish.id) ?? 0}
                maxQty={menu.limits.maxQty}
                onQuantityChange={onQuantityChange}
              />
            ))}
          </ul>
        </fieldset>
      ))}
    </>
  );
}
