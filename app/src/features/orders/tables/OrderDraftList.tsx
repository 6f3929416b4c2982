import { isUnconfirmedOrder, type Order, type Table } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../../data/drafts/useDraft';
import { isDraftStale, isOrderEdited, ORDER_DRAFT } from '../editor/orderDraft';
import { OrderDraftRow } from './OrderDraftRow';

/** What this phone holds unsent for a table group: new orders, and changes to QR orders. */
export function OrderDraftList({ tables, orders }: { tables: Table[]; orders: Order[] }): ReactNode {
  const { t } = useTranslation();
  const drafts = useDrafts(ORDER_DRAFT);

  function renderNewOrder(table: Table): ReactNode {
    const draft = drafts[table.id];
    if (!draft) return null;

    const title = t(isDraftStale(draft, table) ? 'orders.editor.stale.title' : 'orders.table.unsentOrder');
    return <OrderDraftRow key={table.id} title={title} draft={draft} target={{ tableId: table.id }} />;
  }

  function renderEditedOrder(order: Order): ReactNode {
    const { id: orderId, tableId, number } = order;
    const draft = drafts[orderId];
    if (!draft || !tableId || !isOrderEdited(order, draft)) return null;

    const title = t('orders.qr.unsentChanges', { number });
    return <OrderDraftRow key={orderId} title={title} draft={draft} target={{ tableId, orderId }} />;
  }

  return [...tables.map(renderNewOrder), ...orders.filter(isUnconfirmedOrder).map(renderEditedOrder)];
}
