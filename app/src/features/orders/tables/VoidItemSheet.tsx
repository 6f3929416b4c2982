import { MAX_ORDER_NOTE_LENGTH, type OrderItem } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../common/forms/TextPromptSheet';
import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { useFormatters } from '../../../data/useFormatters';
import { showToast } from '../../../services/showToast';

const REASON_KEYS = ['declined', 'mistake', 'unavailable'] as const;

interface VoidItemSheetProps {
  orderId: string;
  item: OrderItem;
  onClose: () => void;
}

export function VoidItemSheet({ orderId, item, onClose }: VoidItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [qty, setQty] = useState(item.qty);
  const { name } = item;

  return (
    <TextPromptSheet
      title={t('orders.void.action', { name })}
      subtitle={t('orders.void.subtitle')}
      fieldLabel={t('orders.reason')}
      maxLength={MAX_ORDER_NOTE_LENGTH}
      suggestions={REASON_KEYS.map((key) => t(`orders.void.reasons.${key}`))}
      submitLabel={t('orders.void.submit', { amount: formatMoney(item.price * qty) })}
      isDestructive
      command="voidOrderItem"
      buildInput={(reason) => ({ orderId, itemId: item.id, qty, reason })}
      onSuccess={() => showToast({ kind: 'success', message: t('orders.void.success', { qty, name }) })}
      onClose={onClose}
    >
      {item.qty > 1 && (
        <ListRow
          title={t('orders.void.quantity')}
          subtitle={t('orders.void.orderedQuantity', { qty: item.qty })}
          trailing={<Stepper name={name} value={qty} minimum={1} maximum={item.qty} onChange={setQty} />}
        />
      )}
    </TextPromptSheet>
  );
}
