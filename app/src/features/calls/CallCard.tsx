import { canActOnAssignment, type Call } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgeChip } from '../../common/AgeChip';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { BellIcon, MoreIcon, ProfileTickIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useStaffName } from '../../data/useStaffProfiles';
import { CallActionButton } from '../../common/calls/CallActionButton';
import { formatCaller } from '../../common/calls/callText';

interface CallCardProps {
  call: Call;
  onMorePress: (call: Call) => void;
}

export const CallCard = memo(function CallCard({ call, onMorePress }: CallCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const session = useSession();
  const isQueued = call.status === 'queued';
  const responsibleId = call.assigneeId ?? call.waiterId;
  const name = useStaffName(responsibleId);
  const caller = formatCaller(t, call.tableLabel);

  function formatSubtitle(): string {
    const isOwn = responsibleId === session.employee.id;
    if (isOwn && isQueued) return t('calls.ownTable');
    if (name && !isOwn) return t(isQueued ? 'calls.colleagueTable' : 'calls.takenBy', { name });
    return t('calls.calledAt', { time: formatRecentTime(call.createdAt) });
  }

  return (
    <Card>
      <ListRow
        icon={isQueued ? BellIcon : ProfileTickIcon}
        tone={isQueued ? 'danger' : 'info'}
        title={caller}
        subtitle={formatSubtitle()}
        trailing={<AgeChip since={call.createdAt} warningMinutes={1} dangerMinutes={3} />}
      />
      {(isQueued || canActOnAssignment(session, call.assigneeId)) && (
        <View style={layoutStyles.row}>
          <CallActionButton call={call} style={layoutStyles.fill} />
          {!isQueued && (
            <IconButton
              icon={MoreIcon}
              variant="secondary"
              label={`${t('common.moreActions')}: ${caller}`}
              onPress={() => onMorePress(call)}
            />
          )}
        </View>
      )}
    </Card>
  );
});
