import type { Allergen } from '@kezek/domain';
import type { TFunction } from 'i18next';

/** `Gluten · Eggs`, or an empty string. */
export function formatAllergens(t: TFunction, allergens: readonly Allergen[]): string {
  return allergens.map((allergen) => t(`orders.allergens.${allergen}`)).join(' · ');
}
