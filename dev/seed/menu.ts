import type { Allergen, Category, Dish, Station } from '@kezek/domain';
import type { TestBusiness } from '../fixtures/TestBusiness';

type DishEntry = [id: string, name: string, priceTenge: number, ...allergens: Allergen[]];

interface MenuSection {
  id: string;
  name: string;
  stationId: string;
  dishes: DishEntry[];
}

const STATIONS: Station[] = [
  { id: 'hot', name: 'Hot kitchen', isArchived: false },
  { id: 'cold', name: 'Cold kitchen', isArchived: false },
  { id: 'bar', name: 'Bar', isArchived: false },
];

const DEMO_MENU: MenuSection[] = [
  {
    id: 'mains',
    name: 'Mains',
    stationId: 'hot',
    dishes: [
      ['beshbarmak', 'Beshbarmak', 4900, 'gluten', 'eggs'],
      ['lagman', 'Lagman', 2900, 'gluten', 'celery'],
      ['plov', 'Plov', 2800, 'sesame'],
      ['manty', 'Manty', 2600, 'gluten'],
      ['pumpkin-manty', 'Pumpkin manty', 2200, 'gluten', 'milk'],
      ['kuyrdak', 'Kuyrdak', 3900, 'celery'],
      ['syrne', 'Syrne', 5400],
      ['koktal', 'Koktal', 5200, 'fish', 'eggs'],
    ],
  },
  {
    id: 'soups',
    name: 'Soups',
    stationId: 'hot',
    dishes: [
      ['sorpa', 'Sorpa', 1900, 'celery'],
      ['kespe', 'Kespe', 1800, 'gluten', 'eggs'],
      ['nauryz-kozhe', 'Nauryz kozhe', 1600, 'gluten', 'milk'],
      ['lentil-soup', 'Lentil soup', 1500],
    ],
  },
  {
    id: 'grill',
    name: 'Grill',
    stationId: 'hot',
    dishes: [
      ['lamb-shashlik', 'Lamb shashlik', 3200],
      ['chicken-shashlik', 'Chicken shashlik', 2300, 'mustard'],
      ['lula-kebab', 'Lula kebab', 2700],
      ['grilled-trout', 'Grilled trout', 4800, 'fish'],
    ],
  },
  {
    id: 'starters',
    name: 'Starters',
    stationId: 'cold',
    dishes: [
      ['kazy', 'Kazy', 3800],
      ['zhaya', 'Zhaya', 3600],
      ['achichuk', 'Achichuk', 1400],
      ['beetroot-salad', 'Beetroot salad', 1700, 'nuts', 'milk'],
      ['funchoza', 'Funchoza', 1900, 'soy', 'sesame'],
      ['olivier', 'Olivier salad', 1800, 'eggs', 'mustard'],
      ['kurt', 'Kurt', 900, 'milk'],
    ],
  },
  {
    id: 'bakery',
    name: 'Bakery',
    stationId: 'hot',
    dishes: [
      ['samsa', 'Samsa', 800, 'gluten', 'eggs', 'sesame'],
      ['baursak', 'Baursak', 1100, 'gluten', 'milk'],
      ['shelpek', 'Shelpek', 600, 'gluten', 'milk'],
      ['tandyr-nan', 'Tandyr nan', 500, 'gluten', 'sesame'],
    ],
  },
  {
    id: 'desserts',
    name: 'Desserts',
    stationId: 'cold',
    dishes: [
      ['honey-cake', 'Honey cake', 1900, 'nuts', 'milk', 'gluten'],
      ['chak-chak', 'Chak-chak', 1400, 'gluten', 'eggs'],
      ['zhent', 'Zhent', 1300, 'milk', 'nuts'],
      ['aport-pie', 'Aport apple pie', 1700, 'gluten', 'eggs', 'milk'],
      ['ice-cream', 'Ice cream', 1200, 'milk', 'peanuts'],
    ],
  },
  {
    id: 'drinks',
    name: 'Drinks',
    stationId: 'bar',
    dishes: [
      ['milk-tea', 'Tea with milk', 1100, 'milk'],
      ['tashkent-tea', 'Tashkent tea', 1600],
      ['kumys', 'Kumys', 1300, 'milk'],
      ['shubat', 'Shubat', 1400, 'milk'],
      ['ayran', 'Ayran', 600, 'milk'],
      ['kompot', 'Dried fruit kompot', 700, 'sulphites'],
      ['americano', 'Americano', 1000],
      ['mineral-water', 'Mineral water', 600],
    ],
  },
];

function buildDishes(menu: MenuSection[]): Dish[] {
  return menu.flatMap(({ id: categoryId, stationId, dishes }) =>
    dishes.map(([id, name, priceTenge, ...allergens]) => ({
      id,
      name,
      price: priceTenge * 100,
      categoryId,
      stationId,
      allergens,
      onStop: false,
      stoppedByName: null,
      stoppedAt: null,
      isArchived: false,
    })),
  );
}

export const DEMO_DISHES = buildDishes(DEMO_MENU);

/** Writes the three stations, and the categories and dishes of `menu`. */
export async function saveMenu(business: TestBusiness, menu = DEMO_MENU): Promise<void> {
  const categories = menu.map(({ id, name }, sortIndex): Category => ({ id, name, sortIndex, isArchived: false }));

  await Promise.all([
    business.setDocuments('stations', STATIONS),
    business.setDocuments('categories', categories),
    business.setDocuments('dishes', buildDishes(menu)),
  ]);
}
