import { compareNames } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/sessionContexts';
import { useOpenCalls } from '../../data/useOpenCalls';
import { useTables } from '../../data/useTables';

export interface AssignedWork {
  kind: 'table' | 'call';
  id: string;
  title: string;
}

/** The employee's tables and calls. Merged tables and a table's calls are omitted: they are handed over with it. */
export function useAssignedWork(): AssignedWork[] {
  const { t } = useTranslation();
  const { employee } = useSession();
  const tables = (useTables().data ?? [])
    .filter((table) => table.waiterId === employee.id && table.mergedIntoId === null)
    .sort((first, second) => compareNames(first.label, second.label));
  const calls = (useOpenCalls().data ?? []).filter(
    (call) => call.assigneeId === employee.id && !tables.some((table) => table.id === call.tableId),
  );

  return [
    ...tables.map(({ id, label }): AssignedWork => ({ kind: 'table', id, title: t('time.handover.table', { label }) })),
    ...calls.map(({ id, tableLabel: label }): AssignedWork => ({
      kind: 'call',
      id,
      title: label ? t('time.handover.tableCall', { label }) : t('time.handover.guestCall'),
    })),
  ];
}
