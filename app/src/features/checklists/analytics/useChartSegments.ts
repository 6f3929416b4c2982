import type { RunCounts } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme/theme';
import { RUN_APPEARANCES } from '../runAppearances';

export const CHART_STATUSES = ['done', 'overdue', 'missed'] as const;

interface ChartSegment {
  label: string;
  value: number;
  color: string;
}

export function useChartSegments(counts: RunCounts): ChartSegment[] {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return CHART_STATUSES.map((status) => ({
    label: t(`checklists.statuses.${status}`),
    value: counts[status],
    color: colors.tones[RUN_APPEARANCES[status].tone].foreground,
  }));
}
