export const ALLERGENS = [
  'gluten',
  'milk',
  'eggs',
  'nuts',
  'peanuts',
  'sesame',
  'soy',
  'fish',
  'crustaceans',
  'molluscs',
  'celery',
  'mustard',
  'sulphites',
  'lupin',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export interface Station {
  id: string;
  name: string;
  isArchived: boolean;
}

export interface Category {
  id: string;
  name: string;
  sortIndex: number;
  isArchived: boolean;
}

export interface Dish {
  id: string;
  name: string;
  /** In minor units. */
  price: number;
  categoryId: string;
  stationId: string;
  allergens: Allergen[];
  onStop: boolean;
  stoppedByName: string | null;
  stoppedAt: number | null;
  isArchived: boolean;
}
