import {
  adminCommands,
  ALLERGENS,
  createPriceInputSchema,
  formatMoney,
  formatPriceInput,
  type Dish,
} from '@kezek/domain';
import { Group, Select, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { ChipSelect } from '../../components/controls';
import { FormModal, type RecordFormProps } from '../../components/FormModal';
import { toSelectOptions } from '../../components/toSelectOptions';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useSendCommand } from '../../data/commands';
import { useSession } from '../../data/contexts';
import { useActiveRecords } from '../../data/documents';

function getOnlyId(records: { id: string }[]): string | undefined {
  return records.length === 1 ? records[0]?.id : undefined;
}

export function DishForm({ record: dish, onClose }: RecordFormProps<Dish>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { currency } = useSession().business;
  const categories = useActiveRecords('categories');
  const stations = useActiveRecords('stations');
  const sendCommand = useSendCommand();
  const priceSchema = createPriceInputSchema(currency);
  const form = useSchemaForm(adminCommands.saveDish.input.extend({ price: priceSchema }), {
    id: dish?.id ?? null,
    name: dish?.name ?? '',
    price: dish ? formatPriceInput(dish.price) : '',
    categoryId: dish?.categoryId ?? getOnlyId(categories) ?? null,
    stationId: dish?.stationId ?? getOnlyId(stations) ?? null,
    allergens: dish?.allergens ?? [],
  });
  const { data: price } = priceSchema.safeParse(form.values.price);

  return (
    <FormModal
      title={t('dishes.item')}
      form={form}
      size={560}
      onSubmit={(input) => sendCommand('saveDish', input)}
      onClose={onClose}
    >
      <TextInput label={t('records.name')} data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label={t('dishes.price')}
        description={
          !form.errors.price &&
          t('dishes.pricePreview', { price: price === undefined ? '–' : formatMoney(price, currency, locale) })
        }
        inputMode="decimal"
        {...form.getInputProps('price')}
      />
      <Group grow align="flex-start" gap="xs">
        <Select
          label={t('categories.item')}
          data={toSelectOptions(categories)}
          allowDeselect={false}
          {...form.getInputProps('categoryId')}
        />
        <Select
          label={t('stations.item')}
          data={toSelectOptions(stations)}
          allowDeselect={false}
          {...form.getInputProps('stationId')}
        />
      </Group>
      <ChipSelect
        label={t('dishes.allergens')}
        options={ALLERGENS.map((allergen) => ({ value: allergen, label: t(`allergens.${allergen}`) }))}
        {...form.getInputProps('allergens')}
      />
    </FormModal>
  );
}
