import type { Category } from '@kezek/domain';
import { Grid, Stack } from '@mantine/core';
import { ArrowUp, Coffee, MenuBoard } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton, IconButton } from '../../components/controls';
import { createNameForm } from '../../components/createNameForm';
import { Page } from '../../components/Page';
import { RecordSection } from '../../components/RecordSection';
import { useRecordForm } from '../../components/useRecordForm';
import { useCommand } from '../../data/commands';
import { useActiveRecords } from '../../data/documents';
import { DishForm } from './DishForm';
import { DishSection } from './DishSection';

const CategoryForm = createNameForm('saveCategory', 'categories.item');
const StationForm = createNameForm('saveStation', 'stations.item');

export function MenuPage(): ReactNode {
  const { t } = useTranslation();
  const categories = useActiveRecords('categories');
  const stations = useActiveRecords('stations');
  const reordering = useCommand('reorderCategories');
  const { openForm, formElement } = useRecordForm(DishForm);
  const canAddDish = categories.length > 0 && stations.length > 0;

  function renderMoveButton(category: Category): ReactNode {
    const index = categories.findIndex(({ id }) => id === category.id);
    const otherIds = categories.map(({ id }) => id).filter((id) => id !== category.id);
    const categoryIds = [...otherIds.slice(0, index - 1), category.id, ...otherIds.slice(index - 1)];

    if (index === 0) return null;
    return (
      <IconButton
        label={t('records.moveUp')}
        icon={ArrowUp}
        disabled={reordering.isPending}
        onClick={() => reordering.mutate({ categoryIds })}
      />
    );
  }

  return (
    <Page
      title={t('dishes.menu')}
      subtitle={t('dishes.subtitle')}
      actions={<AddButton label={t('dishes.add')} disabled={!canAddDish} onClick={() => openForm(null)} />}
    >
      <Grid gutter={12}>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <DishSection emptyText={t(canAddDish ? 'dishes.empty' : 'dishes.prerequisites')} onEdit={openForm} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <Stack gap={12}>
            <RecordSection
              collectionName="categories"
              icon={MenuBoard}
              form={CategoryForm}
              renderTrailing={renderMoveButton}
            />
            <RecordSection collectionName="stations" icon={Coffee} form={StationForm} />
          </Stack>
        </Grid.Col>
      </Grid>
      {formElement}
    </Page>
  );
}
