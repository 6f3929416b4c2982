import { MINUTE_MS } from '@kezek/domain';
import type { ReactNode } from 'react';
import { TimerIcon } from '../components/icons';
import { StatusChip } from '../components/StatusChip';
import { useFormatters } from '../data/useFormatters';
import { useNow } from '../data/useNow';

interface AgeChipProps {
  since: number;
  warningMinutes: number;
  dangerMinutes: number;
}

/** A waiting time that turns amber, then red. It has its own timer, so the row around it does not re-render. */
export function AgeChip({ since, warningMinutes, dangerMinutes }: AgeChipProps): ReactNode {
  const { formatElapsed } = useFormatters();
  const elapsedMs = useNow() - since;
  const label = formatElapsed(elapsedMs);

  if (elapsedMs >= dangerMinutes * MINUTE_MS) return <StatusChip label={label} tone="danger" icon={TimerIcon} />;
  return <StatusChip label={label} tone={elapsedMs >= warningMinutes * MINUTE_MS ? 'warning' : 'neutral'} />;
}
