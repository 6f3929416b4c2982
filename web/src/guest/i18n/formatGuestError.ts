import type { CommandError, ErrorCode } from '@kezek/domain';
import type { TFunction } from 'i18next';
import type { guestCatalog } from './guestCatalog';

const MESSAGE_KEYS: Partial<Record<ErrorCode, keyof typeof guestCatalog.errors>> = {
  unauthenticated: 'invalidCode',
  module_disabled: 'invalidCode',
  no_connection: 'noConnection',
  dish_unavailable: 'soldOut',
  too_many_unconfirmed_orders: 'tooManyOrders',
  input_too_large: 'tooLarge',
};

export function formatGuestError(t: TFunction<'guest'>, error: Error): string {
  const { code, params } = error as CommandError;
  return t(`errors.${MESSAGE_KEYS[code] ?? 'other'}`, { replace: params });
}
