import type { CallStatus } from '../calls';
import type { Currency } from '../core';
import type { Dish } from '../orders';

export interface GuestDish extends Pick<Dish, 'id' | 'name' | 'price' | 'allergens'> {
  isSoldOut: boolean;
}

export interface GuestMenuSection {
  id: string;
  name: string;
  dishes: GuestDish[];
}

export interface GuestPage {
  businessName: string;
  currency: Currency;
  /** Null for the business's own code. */
  tableLabel: string | null;
  canOrder: boolean;
  canCall: boolean;
  /** The status of the open call made with this code. */
  callStatus: CallStatus | null;
}

export interface GuestMenu {
  sections: GuestMenuSection[];
  limits: { maxQty: number; maxAllergyLength: number; maxCommentLength: number };
}

/** The address in a QR code. `httpBaseUrl` is the address of the `handleHttpRequest` function. */
export function getGuestPageUrl(httpBaseUrl: string, businessId: string, guestToken: string): string {
  return `${httpBaseUrl}/guest?business=${businessId}&token=${guestToken}`;
}
