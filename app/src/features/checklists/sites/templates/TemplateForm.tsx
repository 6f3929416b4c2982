import { checklistDefinitionSchema, type ChecklistDefinition, type ChecklistTemplate } from '@kezek/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../../common/forms/DiscardGuard';
import { FormTextField } from '../../../../common/forms/FormTextField';
import { useSchemaForm } from '../../../../common/forms/useSchemaForm';
import { Screen, ScrollContent } from '../../../../common/Screen';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { TickCircleIcon } from '../../../../components/icons';
import { SectionTitle } from '../../../../components/SectionTitle';
import { useCommand } from '../../../../data/commands/useCommand';
import { useOfflineReason } from '../../../../data/connectivity/ConnectivityProvider';
import { useServices } from '../../../../services/Services';
import { showToast } from '../../../../services/showToast';
import { RemoveRecordButton } from '../RemoveRecordButton';
import { createBlankItem, TemplateItemFields } from './TemplateItemFields';
import { TemplateScheduleFields } from './TemplateScheduleFields';

function createBlankDefinition(itemId: string): ChecklistDefinition {
  const items = [createBlankItem(itemId)];
  return { title: '', items, dueTime: '22:00', repeat: 'daily', weekday: null, onSiteOnly: false };
}

interface TemplateFormProps {
  /** Absent for a new template. */
  template?: ChecklistTemplate;
  /** Returns the saved template's id to the site editor, which assigns it. */
  isForSiteEditor?: boolean;
}

export function TemplateForm({ template, isForSiteEditor }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const saveTemplate = useCommand('saveChecklistTemplate');
  const isSavedRef = useRef(false);
  const [initialDefinition] = useState(() => template ?? createBlankDefinition(device.generateId()));
  const { control, formState, getValues, handleSubmit } = useSchemaForm(checklistDefinitionSchema, initialDefinition);

  function closeForm(message: string, createdTemplateId?: string): void {
    isSavedRef.current = true;
    showToast({ kind: 'success', message });
    if (isForSiteEditor) navigation.dispatch(StackActions.popTo('SiteEditor', { createdTemplateId }, { merge: true }));
    else navigation.goBack();
  }

  function submitDefinition(definition: ChecklistDefinition): void {
    saveTemplate.execute(
      { templateId: template?.id ?? null, definition },
      { onSuccess: ({ templateId }) => closeForm(t('sites.templates.saved'), templateId) },
    );
  }

  return (
    <Screen
      title={t(template ? 'sites.templates.editTitle' : 'sites.templates.create')}
      subtitle={template && t('sites.templates.editHint')}
      actions={
        template && (
          <RemoveRecordButton
            label={t('sites.templates.delete')}
            title={t('sites.templates.deleteTitle', { name: template.title })}
            text={t('sites.templates.deleteText')}
            command="deleteChecklistTemplate"
            input={{ templateId: template.id }}
            onSuccess={() => closeForm(t('sites.templates.deleted'))}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          icon={TickCircleIcon}
          isLoading={saveTemplate.isPending}
          disabledReason={offlineReason}
          onPress={() => void handleSubmit(submitDefinition)()}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="title"
            label={t('sites.templates.titleLabel')}
            placeholder={t('sites.templates.titlePlaceholder')}
          />
          <TemplateScheduleFields control={control} />
        </Card>
        <SectionTitle>{t('sites.templates.items')}</SectionTitle>
        <TemplateItemFields control={control} getItem={(index) => getValues(`items.${index}`)} />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
