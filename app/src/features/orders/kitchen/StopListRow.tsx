import type { Dish } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DishIcon, ForbiddenIcon } from '../../../components/icons';
import { SwitchRow } from '../../../components/SwitchRow';
import { useCommand } from '../../../data/commands/useCommand';
import { useIsOnline } from '../../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../../data/useFormatters';
import { showToast } from '../../../services/showToast';

interface StopListRowProps {
  dish: Dish;
  isPressed: boolean;
  onPress: (dishId: string) => void;
}

/** The switch is on while the dish is on sale. */
export const StopListRow = memo(function StopListRow({ dish, isPressed, onPress }: StopListRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatters();
  const isOnline = useIsOnline();
  const setDishStop = useCommand('setDishStop');
  const toggleInput = { dishId: dish.id, onStop: !dish.onStop };
  const isToggling = isPressed || setDishStop.isPendingFor(toggleInput);
  const isStopped = isToggling ? toggleInput.onStop : dish.onStop;

  function formatSubtitle(): string {
    if (!isStopped) return `${t('kitchen.stopList.onSale')} · ${formatMoney(dish.price)}`;
    if (!dish.stoppedAt) return t('kitchen.stopList.stopped');
    return `${t('kitchen.stopList.stopped')} · ${formatRecentTime(dish.stoppedAt)}\n${dish.stoppedByName}`;
  }

  function showUndoToast(): void {
    showToast({
      kind: 'success',
      message: t(dish.onStop ? 'kitchen.stopList.resumeSuccess' : 'kitchen.stopList.stopSuccess', { dish: dish.name }),
      action: { label: t('common.undo'), onPress: () => setDishStop.execute({ dishId: dish.id, onStop: dish.onStop }) },
    });
  }

  function handleToggle(): void {
    if (isToggling) return;

    onPress(dish.id);
    setDishStop.execute(toggleInput, { onSuccess: showUndoToast });
  }

  return (
    <Card variant="row">
      <SwitchRow
        // A recycled row would otherwise animate its switch from the previous dish's state.
        key={dish.id}
        icon={isStopped ? ForbiddenIcon : DishIcon}
        tone={isStopped ? 'danger' : 'accent'}
        title={dish.name}
        subtitle={formatSubtitle()}
        value={!isStopped}
        isDisabled={!isOnline}
        onChange={handleToggle}
      />
    </Card>
  );
});
