import { createBusinessClock, getUnsentRunStatus, type Checklist } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimerIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useSession } from '../../../data/session/sessionContexts';
import { useNow } from '../../../data/useNow';

interface RunProgressProps {
  checklist: Checklist;
  date: string;
  answeredCount: number;
}

export function RunProgress({ checklist, date, answeredCount }: RunProgressProps): ReactNode {
  const { t } = useTranslation();
  const clock = createBusinessClock(useNow(), useSession().business);
  const isOverdue = getUnsentRunStatus(checklist, date, clock) !== 'pending';
  const total = checklist.items.length;
  const progressText = t('checklists.fill.progress', { answered: answeredCount, total });

  return (
    <View style={styles.progress}>
      <View style={layoutStyles.spacedRow}>
        <Text variant="label" isTabular style={layoutStyles.shrink}>
          {progressText}
        </Text>
        <StatusChip
          icon={TimerIcon}
          tone={isOverdue ? 'danger' : 'accent'}
          label={t(isOverdue ? 'checklists.overdueSince' : 'checklists.dueAt', { time: checklist.dueTime })}
        />
      </View>
      <ProgressBar
        ratio={answeredCount / total}
        label={progressText}
        tone={answeredCount === total ? 'success' : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
