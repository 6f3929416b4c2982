import { countKitchenItems } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useOwnKitchenBoard } from './useOwnKitchenBoard';

export function useKitchenCaption(): string | undefined {
  const { t } = useTranslation();
  const board = useOwnKitchenBoard();
  if (!board) return undefined;

  const newCount = countKitchenItems(board.new);
  const cookingCount = countKitchenItems(board.cooking);

  if (newCount > 0) return t('kitchen.newCount', { count: newCount });
  return cookingCount > 0 ? t('kitchen.cookingCount', { count: cookingCount }) : t('kitchen.idle');
}
