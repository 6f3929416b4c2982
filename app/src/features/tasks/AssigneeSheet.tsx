import type { TaskAssignee } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { QueryFallback } from '../../common/QueryFallback';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { TeamIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../data/useFormatters';
import { useStaffProfiles } from '../../data/useStaffProfiles';
import { useTheme } from '../../theme/theme';
import { useTaskAssignees } from './useTaskAssignees';

interface AssigneeSheetProps {
  /** The current assignee, who is not offered. */
  excludedId?: string;
  /** True for the assignee whose assignment is being saved. */
  isPendingFor?: (assignee: TaskAssignee) => boolean;
  disabledReason?: string;
  onSelect: (assignee: TaskAssignee) => void;
  onClose: () => void;
}

export function AssigneeSheet({
  excludedId,
  isPendingFor = () => false,
  disabledReason,
  onSelect,
  onClose,
}: AssigneeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRoles } = useFormatters();
  const { colors } = useTheme();
  const profiles = useStaffProfiles().data;
  const query = useTaskAssignees();
  const assignees = query.data?.filter(({ id }) => id !== excludedId);

  return (
    <BottomSheet title={t('tasks.fields.assignee')} subtitle={disabledReason} onClose={onClose}>
      {!assignees && <QueryFallback query={query} skeletonShape="rows" />}
      {assignees?.length === 0 && (
        <EmptyState icon={TeamIcon} title={t('tasks.noAssigneesTitle')} text={t('tasks.noAssigneesText')} />
      )}
      {assignees?.map((assignee) => (
        <ListRow
          key={assignee.id}
          leading={<Avatar name={assignee.name} />}
          title={assignee.name}
          subtitle={formatRoles(profiles?.find(({ id }) => id === assignee.id)?.roles ?? [])}
          maxLineCount={1}
          trailing={isPendingFor(assignee) && <ActivityIndicator color={colors.brand} />}
          isDisabled={disabledReason !== undefined || assignees.some(isPendingFor)}
          onPress={() => onSelect(assignee)}
        />
      ))}
    </BottomSheet>
  );
}
