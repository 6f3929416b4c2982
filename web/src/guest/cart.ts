import type { GuestDish, GuestMenu } from '@kezek/domain';

export interface CartLine {
  dish: GuestDish;
  qty: number;
}

/** A `qty` of 0 removes the dish's line. */
export function setLineQuantity(lines: CartLine[], dish: GuestDish, qty: number): CartLine[] {
  if (!lines.some((line) => line.dish.id === dish.id)) return [...lines, { dish, qty }];
  return lines.map((line) => (line.dish.id === dish.id ? { dish, qty } : line)).filter((line) => line.qty > 0);
}

/** Gives each line its dish as it is on `menu` now. A dish that has left the menu counts as sold out. */
export function refreshLines(lines: CartLine[], menu: GuestMenu): CartLine[] {
  const dishes = menu.sections.flatMap((section) => section.dishes);
  return lines.map(({ dish, qty }) => ({
    dish: dishes.find(({ id }) => id === dish.id) ?? { ...dish, isSoldOut: true },
    qty,
  }));
}

export function calculateCartTotal(lines: CartLine[]): number {
  return lines.reduce((total, { dish, qty }) => total + dish.price * qty, 0);
}
