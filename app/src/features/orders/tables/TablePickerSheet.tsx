import { getGroupLabel, isGroupSeated, type Table, type TableGroupState } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { CategoryIcon } from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { showToast } from '../../../services/showToast';
import { formatTableName } from '../orderText';
import { useTableGroups } from './useTableGroups';

interface TablePickerSheetProps {
  /** A merge offers every other table; a move offers only free ones. */
  action: 'merge' | 'move';
  tableId: string;
  onSuccess?: (pickedTable: Table) => void;
  /** Also called after the command succeeds. */
  onClose: () => void;
}

export function TablePickerSheet({ action, tableId, onSuccess, onClose }: TablePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const command = useCommand(action === 'merge' ? 'mergeTables' : 'moveTable');
  const [pickedTableId, setPickedTableId] = useState<string | null>(null);

  const otherGroups = (useTableGroups().data ?? []).filter((group) => group.root.id !== tableId);
  const freeGroups = otherGroups.filter((group) => !isGroupSeated(group));
  const seatedGroups = action === 'merge' ? otherGroups.filter(isGroupSeated) : [];
  const pickedTable = otherGroups.find((group) => group.root.id === pickedTableId)?.root;

  function submitChoice(table: Table): void {
    // The picked table joins this one, which stays the root and keeps its waiter.
    const input =
      action === 'merge' ? { tableId: table.id, targetTableId: tableId } : { tableId, targetTableId: table.id };

    command.execute(input, {
      onSuccess: () => {
        showToast({ kind: 'success', message: t(`orders.table.${action}.success`) });
        onClose();
        onSuccess?.(table);
      },
    });
  }

  function renderOptions(label: string, groups: TableGroupState[]): ReactNode {
    const options = groups.map((group) => ({ value: group.root.id, label: formatTableName(t, getGroupLabel(group)) }));

    return (
      options.length > 0 && (
        <Field label={label}>
          <ChipGroup variant="field" options={options} value={pickedTableId} onChange={setPickedTableId} />
        </Field>
      )
    );
  }

  return (
    <BottomSheet
      title={t(`orders.table.${action}.action`)}
      subtitle={t(`orders.table.${action}.description`)}
      onClose={onClose}
      footer={
        <Button
          label={t(`orders.table.${action}.submit`)}
          isLoading={command.isPending}
          disabledReason={offlineReason ?? (pickedTable ? undefined : t('orders.table.picker.chooseTable'))}
          onPress={() => pickedTable && submitChoice(pickedTable)}
        />
      }
    >
      {renderOptions(t('orders.table.picker.seated'), seatedGroups)}
      {renderOptions(t('orders.table.picker.free'), freeGroups)}
      {seatedGroups.length + freeGroups.length === 0 && (
        <EmptyState
          icon={CategoryIcon}
          title={t('orders.table.picker.emptyTitle')}
          text={t('orders.table.picker.emptyText')}
        />
      )}
    </BottomSheet>
  );
}
