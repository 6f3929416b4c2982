import { canActOnAssignment, type Call } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallActionButton } from '../../../common/calls/CallActionButton';
import { formatCallTitle } from '../../../common/calls/callText';
import { Card } from '../../../components/Card';
import { BellIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { useSession } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { useStaffName } from '../../../data/useStaffProfiles';

export function TableCallRow({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const session = useSession();
  const name = useStaffName(call.assigneeId);
  const canAnswer = call.status === 'queued' || canActOnAssignment(session, call.assigneeId);

  return (
    <Card variant="row">
      <ListRow
        icon={BellIcon}
        tone="danger"
        title={formatCallTitle(t, call.tableLabel)}
        subtitle={name ? t('calls.takenBy', { name }) : t('calls.calledAt', { time: formatRecentTime(call.createdAt) })}
        trailing={canAnswer && <CallActionButton call={call} />}
      />
    </Card>
  );
}
