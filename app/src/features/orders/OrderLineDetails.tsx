import type { OrderItem } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatAllergens } from './formatAllergens';

export function OrderLineDetails({ allergens, note }: Pick<OrderItem, 'allergens' | 'note'>): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {allergens.length > 0 && (
        <Text variant="caption" tone="neutral">
          {formatAllergens(t, allergens)}
        </Text>
      )}
      {Boolean(note) && (
        <Text variant="label" tone="accent">
          {note}
        </Text>
      )}
    </>
  );
}
