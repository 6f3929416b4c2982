import {
  CHECKLIST_ITEM_TYPES,
  MAX_CHECKLIST_ITEM_COUNT,
  type ChecklistDefinition,
  type ChecklistItem,
} from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../../../common/forms/FormTextField';
import { ActionSheet, type SheetAction } from '../../../../components/ActionSheet';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { AddIcon, ArrowDownIcon, ArrowUpIcon, MoreIcon, TrashIcon } from '../../../../components/icons';
import { layoutStyles } from '../../../../components/layoutStyles';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useServices } from '../../../../services/Services';
import { showToast } from '../../../../services/showToast';

const MAX_SINGLE_LINE_LENGTH = 30;

export function createBlankItem(id: string): ChecklistItem {
  return { id, text: '', type: 'bool' };
}

interface TemplateItemFieldsProps {
  control: Control<ChecklistDefinition>;
  /** The item as typed so far. */
  getItem: (index: number) => ChecklistItem;
}

export function TemplateItemFields({ control, getItem }: TemplateItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'items' });
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const formatItemLabel = (index: number): string => t('sites.templates.itemLabel', { number: index + 1 });

  function removeItem(index: number): void {
    const item = getItem(index);
    remove(index);
    showToast({
      kind: 'success',
      message: t('sites.templates.itemRemoved'),
      action: { label: t('common.undo'), onPress: () => insert(index, item, { shouldFocus: false }) },
    });
  }

  function listActions(index: number): SheetAction[] {
    const moveUp = { icon: ArrowUpIcon, label: t('sites.templates.moveUp'), onPress: () => move(index, index - 1) };
    const moveDown = {
      icon: ArrowDownIcon,
      label: t('sites.templates.moveDown'),
      onPress: () => move(index, index + 1),
    };
    return [
      ...(index > 0 ? [moveUp] : []),
      ...(index < fields.length - 1 ? [moveDown] : []),
      { icon: TrashIcon, label: t('common.remove'), isDestructive: true, onPress: () => removeItem(index) },
    ];
  }

  return (
    <>
      {fields.map(({ id, text }, index) => (
        <Card key={id}>
          <FormTextField
            control={control}
            name={`items.${index}.text`}
            label={formatItemLabel(index)}
            placeholder={t('sites.templates.itemPlaceholder')}
            multiline={text.length > MAX_SINGLE_LINE_LENGTH}
          />
          <View style={layoutStyles.row}>
            <View style={layoutStyles.fill}>
              <Controller
                control={control}
                name={`items.${index}.type`}
                render={({ field: { value, onChange } }) => (
                  <SegmentedControl
                    options={CHECKLIST_ITEM_TYPES.map((type) => ({
                      value: type,
                      label: t(`sites.templates.itemTypes.${type}`),
                    }))}
                    value={value}
                    onChange={onChange}
                  />
                )}
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                icon={MoreIcon}
                variant="secondary"
                label={`${t('common.moreActions')}: ${formatItemLabel(index)}`}
                onPress={() => setMenuIndex(index)}
              />
            )}
          </View>
        </Card>
      ))}
      <Button
        label={t('sites.templates.addItem')}
        icon={AddIcon}
        variant="surface"
        disabledReason={
          fields.length < MAX_CHECKLIST_ITEM_COUNT
            ? undefined
            : t('sites.limitReached', { maximum: MAX_CHECKLIST_ITEM_COUNT })
        }
        onPress={() => append(createBlankItem(device.generateId()), { focusName: `items.${fields.length}.text` })}
      />
      {menuIndex !== null && (
        <ActionSheet
          title={formatItemLabel(menuIndex)}
          actions={listActions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}
