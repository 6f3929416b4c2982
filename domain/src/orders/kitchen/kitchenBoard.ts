import { MINUTE_MS } from '../../core';
import type { Order, OrderItem } from '../order';
import type { KitchenStage } from './kitchenStages';

/** A fully voided line stays on the board this long, so that the cook sees why it must not be made. */
const VOIDED_ITEM_DISPLAY_MS = 5 * MINUTE_MS;
const MAX_RECALLABLE_ITEM_COUNT = 30;

/** The lines of one order that are in one column of the board. Its id is the order's. */
export interface KitchenTicket {
  id: string;
  order: Order;
  sentAt: number;
  items: OrderItem[];
}

interface KitchenColumnFilter {
  stage: KitchenStage;
  /** Null for all stations. */
  stationId: string | null;
  nowMs: number;
}

interface RecallableItem {
  order: Order;
  item: OrderItem;
  readyAt: number;
}

function listStationItems(order: Order, stationId: string | null): OrderItem[] {
  return order.items.filter((item) => stationId === null || item.stationId === stationId);
}

function isShownOnBoard(item: OrderItem, nowMs: number): boolean {
  return item.qty > 0 || item.voids.some(({ at }) => nowMs - at < VOIDED_ITEM_DISPLAY_MS);
}

/** Oldest first. An order that was never confirmed has no ticket. */
export function buildKitchenTickets(
  orders: readonly Order[],
  { stage, stationId, nowMs }: KitchenColumnFilter,
): KitchenTicket[] {
  return orders
    .flatMap((order) => {
      const items = listStationItems(order, stationId).filter(
        (item) => item.stage === stage && isShownOnBoard(item, nowMs),
      );
      return order.sentAt === null || items.length === 0 ? [] : [{ id: order.id, order, sentAt: order.sentAt, items }];
    })
    .sort((first, second) => first.sentAt - second.sentAt);
}

/** Counts lines, without the fully voided ones. */
export function countKitchenItems(tickets: readonly KitchenTicket[]): number {
  return tickets.flatMap(({ items }) => items).filter((item) => item.qty > 0).length;
}

/** The latest lines that are ready but not yet served, newest first. */
export function listRecallableItems(orders: readonly Order[], stationId: string | null): RecallableItem[] {
  return orders
    .flatMap((order) =>
      listStationItems(order, stationId)
        .filter((item) => item.stage === 'ready' && item.qty > 0)
        .map((item) => ({ order, item, readyAt: item.readyAt ?? order.createdAt })),
    )
    .sort((first, second) => second.readyAt - first.readyAt)
    .slice(0, MAX_RECALLABLE_ITEM_COUNT);
}
