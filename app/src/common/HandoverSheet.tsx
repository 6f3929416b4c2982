import {
  canReceiveHandover,
  sortByName,
  type CommandInput,
  type CommandName,
  type Permission,
  type StaffProfile,
} from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar } from '../components/Avatar';
import { BottomSheet } from '../components/BottomSheet';
import { EmptyState } from '../components/EmptyState';
import { TeamIcon } from '../components/icons';
import { ListRow } from '../components/ListRow';
import { useCommand } from '../data/commands/useCommand';
import { useOfflineReason } from '../data/connectivity/ConnectivityProvider';
import { useSession } from '../data/session/sessionContexts';
import { useFormatters } from '../data/useFormatters';
import { useNow } from '../data/useNow';
import { useStaffProfiles } from '../data/useStaffProfiles';
import { showToast } from '../services/showToast';
import { useTheme } from '../theme/theme';
import { QueryFallback } from './QueryFallback';

interface HandoverSheetProps<Name extends CommandName> {
  title: string;
  /** What the receiving colleague must be allowed to do. */
  permission: Permission;
  /** The current assignee, who is not offered. */
  assigneeId: string | null;
  command: Name;
  buildInput: (colleagueId: string) => CommandInput<Name>;
  /** Also called after a successful handover. */
  onClose: () => void;
  onSuccess?: () => void;
}

/** Lists the on-shift colleagues who can receive a piece of work; a tap hands it over. */
export function HandoverSheet<Name extends CommandName>({
  title,
  permission,
  assigneeId,
  command,
  buildInput,
  onClose,
  onSuccess,
}: HandoverSheetProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRoles } = useFormatters();
  const { business } = useSession();
  const nowMs = useNow();
  const offlineReason = useOfflineReason();
  const staffProfiles = useStaffProfiles();
  const handover = useCommand(command);

  const colleagues = staffProfiles.data?.filter(
    (profile) => profile.id !== assigneeId && canReceiveHandover({ business, nowMs }, profile, permission),
  );

  function handleColleaguePress(colleague: StaffProfile): void {
    handover.execute(buildInput(colleague.id), {
      onSuccess: () => {
        showToast({ kind: 'success', message: t('common.handover.success', { name: colleague.name }) });
        onClose();
        onSuccess?.();
      },
    });
  }

  return (
    <BottomSheet title={title} subtitle={offlineReason ?? t('common.handover.subtitle')} onClose={onClose}>
      {!colleagues && <QueryFallback query={staffProfiles} skeletonShape="rows" />}
      {colleagues?.length === 0 && (
        <EmptyState icon={TeamIcon} title={t('common.handover.emptyTitle')} text={t('common.handover.emptyText')} />
      )}
      {sortByName(colleagues ?? []).map((colleague) => (
        <ListRow
          key={colleague.id}
          leading={<Avatar name={colleague.name} />}
          title={colleague.name}
          subtitle={formatRoles(colleague.roles)}
          maxLineCount={1}
          trailing={handover.isPendingFor(buildInput(colleague.id)) && <ActivityIndicator color={colors.brand} />}
          hasChevron={!handover.isPending}
          isDisabled={handover.isPending || offlineReason !== undefined}
          onPress={() => handleColleaguePress(colleague)}
        />
      ))}
    </BottomSheet>
  );
}
