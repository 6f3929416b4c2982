import type { GuestDish } from '@kezek/domain';
import { Add, Minus } from 'iconsax-reactjs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Price } from './Price';

export type QuantityChangeHandler = (dish: GuestDish, qty: number) => void;

interface DishRowProps {
  dish: GuestDish;
  qty: number;
  maxQty: number;
  onQuantityChange: QuantityChangeHandler;
}

export const DishRow = memo(function DishRow({ dish, qty, maxQty, onQuantityChange }: DishRowProps): ReactNode {
  const { t } = useTranslation('guest');
  const allergenNames = dish.allergens.map((allergen) => t(`allergens.${allergen}`).toLowerCase()).join(', ');

  return (
    <li className="row dish" data-sold-out={dish.isSoldOut}>
      <div className="grow">
        <h3>{dish.name}</h3>
        {allergenNames && <p className="caption">{t('menu.allergens', { names: allergenNames })}</p>}
        <Price minorUnits={dish.price} />
      </div>
      {dish.isSoldOut && (
        <span className="badge" data-tone={qty > 0 ? 'danger' : 'neutral'}>
          {t('menu.soldOut')}
        </span>
      )}
      <div className="stepper" data-selected={qty > 0}>
        {qty > 0 && (
          <button
            type="button"
            aria-label={t('menu.remove', { name: dish.name })}
            onClick={() => onQuantityChange(dish, dish.isSoldOut ? 0 : qty - 1)}
          >
            <Minus size={20} />
          </button>
        )}
        {qty > 0 && !dish.isSoldOut && <output>{qty}</output>}
        {!dish.isSoldOut && (
          <button
            type="button"
            aria-label={t('menu.add', { name: dish.name })}
            disabled={qty >= maxQty}
            onClick={() => onQuantityChange(dish, qty + 1)}
          >
            <Add size={22} />
          </button>
        )}
      </div>
    </li>
  );
});
