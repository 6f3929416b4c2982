import { formatOrderItems } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../../common/forms/DiscardGuard';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { EditIcon, TrashIcon, WarningIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { useDraft, useUpdateDraft } from '../../../data/drafts/useDraft';
import { listDraftLines, ORDER_DRAFT } from '../editor/orderDraft';

/** The table's unsent order, if this phone holds one. A draft whose outcome is unknown cannot be discarded. */
export function OrderDraftRow({ tableId }: { tableId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraft(ORDER_DRAFT, tableId);
  const updateDraft = useUpdateDraft(ORDER_DRAFT);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!draft) return null;

  function handleDiscard(): void {
    setIsConfirmingDiscard(false);
    void updateDraft(tableId, () => undefined);
  }

  return (
    <Card variant="row">
      <ListRow
        icon={draft.submission ? WarningIcon : EditIcon}
        tone={draft.submission ? 'warning' : 'accent'}
        title={t(draft.submission ? 'orders.editor.unsettledTitle' : 'orders.table.unsentOrder')}
        subtitle={formatOrderItems(listDraftLines(draft))}
        maxLineCount={2}
        hasChevron={draft.submission !== null}
        onPress={() => navigation.navigate('OrderEditor', { tableId })}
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
