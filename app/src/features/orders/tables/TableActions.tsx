import {
  canActOnAssignment,
  getGroupLabel,
  hasPermission,
  isBillableOrder,
  MAX_ORDER_NOTE_LENGTH,
  type Table,
  type TableGroupState,
} from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../common/forms/TextPromptSheet';
import { HandoverSheet } from '../../../common/HandoverSheet';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import {
  ArrowRightIcon,
  CloseCircleIcon,
  LinkIcon,
  MaximizeIcon,
  MoreIcon,
  SwapIcon,
  TickCircleIcon,
} from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../../data/session/sessionContexts';
import { showToast } from '../../../services/showToast';
import { useMoveOrderDrafts } from '../editor/useMoveOrderDrafts';
import { formatTableName } from '../orderText';
import { TablePickerSheet } from './TablePickerSheet';

const CLOSE_REASON_KEYS = ['guestsLeft', 'complimentary'] as const;

type TableSheet = 'actions' | 'handover' | 'merge' | 'move' | 'close';

/** The header button with the table's rare actions, and their sheets. */
export function TableActions({ group }: { group: TableGroupState }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const unmergeTables = useCommand('unmergeTables');
  const releaseTable = useCommand('releaseTable');
  const moveDrafts = useMoveOrderDrafts();
  const [sheet, setSheet] = useState<TableSheet | null>(null);

  const { id: tableId, waiterId, tableSession } = group.root;
  const title = formatTableName(t, getGroupLabel(group));
  const hasUnpaidOrders = group.orders.some(isBillableOrder);
  const closeSheet = (): void => setSheet(null);

  function handleMoved(targetTable: Table): void {
    moveDrafts(group.tables, targetTable);
    if (navigation.isFocused()) navigation.navigate('TableDetail', { tableId: targetTable.id });
  }

  const actions: (SheetAction & { isShown: boolean })[] = [
    {
      isShown: tableSession !== null,
      icon: SwapIcon,
      label: t('orders.table.handover.action'),
      description: t('orders.table.handover.description'),
      disabledReason: canActOnAssignment(session, waiterId) ? undefined : t('errors.not_assignee'),
      onPress: () => setSheet('handover'),
    },
    {
      isShown: true,
      icon: LinkIcon,
      label: t('orders.table.merge.action'),
      description: t('orders.table.merge.description'),
      onPress: () => setSheet('merge'),
    },
    {
      isShown: group.tables.length > 1,
      icon: MaximizeIcon,
      label: t('orders.table.unmerge.action'),
      description: t('orders.table.unmerge.description'),
      onPress: () => unmergeTables.execute({ tableId }),
    },
    {
      isShown: tableSession !== null || group.orders.length > 0,
      icon: ArrowRightIcon,
      label: t('orders.table.move.action'),
      description: t('orders.table.move.description'),
      onPress: () => setSheet('move'),
    },
    {
      isShown: tableSession !== null && !hasUnpaidOrders,
      icon: TickCircleIcon,
      label: t('orders.table.release'),
      description: t('errors.bill_empty'),
      onPress: () => releaseTable.execute({ tableId }),
    },
    {
      isShown: hasUnpaidOrders && hasPermission(session, 'orders.manage'),
      icon: CloseCircleIcon,
      label: t('orders.table.close.action'),
      description: t('orders.table.close.description'),
      isDestructive: true,
      onPress: () => setSheet('close'),
    },
  ];

  return (
    <>
      <IconButton
        icon={MoreIcon}
        label={t('common.moreActions')}
        isDisabled={unmergeTables.isPending || releaseTable.isPending}
        onPress={() => setSheet('actions')}
      />
      {sheet === 'actions' && (
        <ActionSheet
          title={title}
          actions={actions
            .filter((action) => action.isShown)
            .map((action) => ({ ...action, disabledReason: offlineReason ?? action.disabledReason }))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'handover' && (
        <HandoverSheet
          title={title}
          permission="orders.serve"
          assigneeId={waiterId}
          command="handOverTable"
          buildInput={(colleagueId) => ({ tableId, colleagueId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'merge' && <TablePickerSheet action="merge" tableId={tableId} onClose={closeSheet} />}
      {sheet === 'move' && (
        <TablePickerSheet action="move" tableId={tableId} onSuccess={handleMoved} onClose={closeSheet} />
      )}
      {sheet === 'close' && (
        <TextPromptSheet
          title={title}
          subtitle={t('orders.table.close.description')}
          fieldLabel={t('orders.reason')}
          maxLength={MAX_ORDER_NOTE_LENGTH}
          suggestions={CLOSE_REASON_KEYS.map((key) => t(`orders.table.close.reasons.${key}`))}
          submitLabel={t('orders.table.close.action')}
          isDestructive
          command="closeTable"
          buildInput={(reason) => ({ tableId, reason })}
          onSuccess={() => showToast({ kind: 'success', message: t('orders.table.close.success') })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
