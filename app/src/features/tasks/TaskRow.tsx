import type { TaskGroup, TaskSummary } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconContainer } from '../../components/IconContainer';
import { FlagIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { GROUP_APPEARANCES, STATUS_APPEARANCES } from './taskAppearance';

export const TaskRow = memo(function TaskRow({ task, group }: { task: TaskSummary; group: TaskGroup }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const { title, place, dueDate, priority, status } = task;
  const isDateShown = dueDate !== null && (group === 'overdue' || group === 'later');
  const caption = [isDateShown && formatDay(dueDate), place].filter(Boolean).join(' · ');

  return (
    <Card variant="row" style={styles.card} onPress={() => navigation.navigate('Task', { taskId: task.externalId })}>
      <IconContainer {...GROUP_APPEARANCES[group]} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={status === 'finished' ? 'neutral' : undefined} numberOfLines={2}>
          {title}
        </Text>
        <View style={[layoutStyles.wrappingRow, styles.details]}>
          {caption !== '' && (
            <Text variant="caption" tone="neutral" numberOfLines={1} style={layoutStyles.shrink}>
              {caption}
            </Text>
          )}
          {priority !== 'normal' && status !== 'finished' && (
            <StatusChip
              label={t(`tasks.priorities.${priority}`)}
              tone={priority === 'high' ? 'danger' : 'neutral'}
              icon={FlagIcon}
            />
          )}
          {status === 'in_progress' && (
            <StatusChip label={t(`tasks.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  details: { rowGap: 4 },
});
