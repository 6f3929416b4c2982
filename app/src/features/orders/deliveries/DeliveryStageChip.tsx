import { getDeliveryStage, type Delivery, type DeliveryStage } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BagIcon, CloseCircleIcon, TickCircleIcon, TimerIcon, TruckIcon, type Icon } from '../../../components/icons';
import { StatusChip } from '../../../components/StatusChip';
import type { Tone } from '../../../theme/palettes';

const STAGE_STYLES: Record<DeliveryStage, { tone: Tone; icon: Icon }> = {
  cooking: { tone: 'accent', icon: TimerIcon },
  ready: { tone: 'success', icon: BagIcon },
  picked_up: { tone: 'info', icon: TruckIcon },
  delivered: { tone: 'success', icon: TickCircleIcon },
  failed: { tone: 'danger', icon: CloseCircleIcon },
  cancelled: { tone: 'danger', icon: CloseCircleIcon },
};

export function DeliveryStageChip({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const stage = getDeliveryStage(delivery);

  return <StatusChip label={t(`deliveries.stages.${stage}`)} {...STAGE_STYLES[stage]} />;
}
