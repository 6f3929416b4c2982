import { formatOrderItems } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../../common/forms/DiscardGuard';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { EditIcon, TrashIcon, WarningIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { useUpdateDraft } from '../../../data/drafts/useDraft';
import { listDraftLines, ORDER_DRAFT, type DraftTarget, type OrderDraft } from '../editor/orderDraft';

interface OrderDraftRowProps {
  title: string;
  draft: OrderDraft;
  target: DraftTarget;
}

/** A draft whose outcome is unknown cannot be discarded. */
export function OrderDraftRow({ title, draft, target }: OrderDraftRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateDraft = useUpdateDraft(ORDER_DRAFT);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleDiscard(): void {
    setIsConfirmingDiscard(false);
    void updateDraft(target.orderId ?? target.tableId, () => undefined);
  }

  return (
    <Card variant="row">
      <ListRow
        icon={draft.submission ? WarningIcon : EditIcon}
        tone={draft.submission ? 'warning' : 'accent'}
        title={draft.submission ? t('orders.editor.unsettledTitle') : title}
        subtitle={formatOrderItems(listDraftLines(draft))}
        maxLineCount={3}
        hasChevron={draft.submission !== null}
        onPress={() => navigation.navigate('OrderEditor', target)}
        trailing={
          !draft.submission && (
            <IconButton
              icon={TrashIcon}
              variant="secondary"
              label={t('orders.table.discardDraft')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )
        }
      />
      {isConfirmingDiscard && <DiscardSheet onDiscard={handleDiscard} onClose={() => setIsConfirmingDiscard(false)} />}
    </Card>
  );
}
