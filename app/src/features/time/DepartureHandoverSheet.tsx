import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverSheet } from '../../common/HandoverSheet';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { BellIcon, DishIcon, TickCircleIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useSession } from '../../data/session/sessionContexts';
import { SHEET_CLOSE_DELAY_MS } from '../../services/showToast';
import type { AssignedWork } from './useAssignedWork';

interface DepartureHandoverSheetProps {
  assignedWork: AssignedWork[];
  onContinue: () => void;
  onClose: () => void;
}

function WorkHandoverSheet({ work, onClose }: { work: AssignedWork; onClose: () => void }): ReactNode {
  const sharedProps = { title: work.title, assigneeId: useSession().employee.id, onClose };

  return work.kind === 'table' ? (
    <HandoverSheet
      {...sharedProps}
      permission="orders.serve"
      command="handOverTable"
      buildInput={(colleagueId) => ({ tableId: work.id, colleagueId })}
    />
  ) : (
    <HandoverSheet
      {...sharedProps}
      permission="calls.answer"
      command="handOverCall"
      buildInput={(colleagueId) => ({ callId: work.id, colleagueId })}
    />
  );
}

/** Offers to hand over each table and call before a departure is marked. */
export function DepartureHandoverSheet({ assignedWork, onContinue, onClose }: DepartureHandoverSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedWork, setSelectedWork] = useState<AssignedWork | null>(null);
  const isAllHandedOver = assignedWork.length === 0;

  function handleContinuePress(): void {
    onClose();
    setTimeout(onContinue, SHEET_CLOSE_DELAY_MS);
  }

  return (
    <BottomSheet
      title={t('time.handover.title')}
      subtitle={isAllHandedOver ? undefined : t('time.handover.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t(isAllHandedOver ? 'time.mark.departure' : 'time.handover.skip')}
          variant={isAllHandedOver ? 'primary' : 'secondary'}
          onPress={handleContinuePress}
        />
      }
    >
      {isAllHandedOver && <Notice tone="success" icon={TickCircleIcon} title={t('time.handover.complete')} />}
      {assignedWork.map((work) => (
        <ListRow
          key={work.id}
          icon={work.kind === 'table' ? DishIcon : BellIcon}
          title={work.title}
          trailing={
            <Button
              label={t('common.handover.action')}
              accessibilityLabel={`${t('common.handover.action')}: ${work.title}`}
              size="compact"
              onPress={() => setSelectedWork(work)}
            />
          }
        />
      ))}
      {selectedWork && <WorkHandoverSheet work={selectedWork} onClose={() => setSelectedWork(null)} />}
    </BottomSheet>
  );
}
