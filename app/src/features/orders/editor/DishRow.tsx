import type { Dish } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { AddIcon, ForbiddenIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { StatusChip } from '../../../components/StatusChip';
import { Stepper } from '../../../components/Stepper';
import { useFormatters } from '../../../data/useFormatters';
import { createStylesHook } from '../../../theme/theme';
import { formatAllergens } from '../formatAllergens';

interface DishRowProps {
  dish: Dish;
  /** Portions in the draft. */
  qty: number;
  /** Of `qty`, the portions that were already submitted and cannot be removed. */
  submittedQty: number;
  onAdd: (dish: Dish) => void;
  onRemove: (dish: Dish) => void;
}

export const DishRow = memo(function DishRow(props: DishRowProps): ReactNode {
  const { dish, qty, submittedQty, onAdd, onRemove } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const { name, onStop } = dish;

  function renderControl(): ReactNode {
    if (qty === 0 && onStop) return <StatusChip label={t('orders.stopped')} icon={ForbiddenIcon} />;
    if (qty === 0) {
      return (
        <IconButton
          icon={AddIcon}
          variant="accent"
          label={t('common.increase', { name })}
          onPress={() => onAdd(dish)}
        />
      );
    }
    return (
      <Stepper
        name={name}
        value={qty}
        minimum={submittedQty}
        maximum={onStop ? qty : Infinity}
        onChange={(nextQty) => (nextQty > qty ? onAdd(dish) : onRemove(dish))}
      />
    );
  }

  return (
    <Card variant="row" style={[styles.card, qty > 0 && styles.selectedCard, onStop && styles.stoppedCard]}>
      <ListRow
        title={name}
        subtitle={[formatMoney(dish.price), formatAllergens(t, dish.allergens)].filter(Boolean).join(' · ')}
        isDisabled={onStop}
        onPress={() => onAdd(dish)}
        trailing={renderControl()}
      />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: 7, paddingRight: 8, borderWidth: 1.5, borderColor: colors.surface },
  selectedCard: { borderColor: colors.brand },
  stoppedCard: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent' },
}));
