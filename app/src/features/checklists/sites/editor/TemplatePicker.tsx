import { MAX_CHECKLISTS_PER_SITE } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../../common/QueryFallback';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { AddIcon, ClipboardTextIcon } from '../../../../components/icons';
import { ListRow } from '../../../../components/ListRow';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useChecklistTemplates } from '../templates/useChecklistTemplates';
import { useScheduleFormatters } from '../templates/useScheduleFormatters';

interface TemplatePickerProps {
  templateIds: string[];
  onChange: (templateIds: string[]) => void;
}

/** A row that names the site's checklists, and opens a sheet to choose them. */
export function TemplatePicker({ templateIds, onChange }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatSchedule } = useScheduleFormatters();
  const navigation = useNavigation();
  const templates = useChecklistTemplates();
  const [isOpen, setIsOpen] = useState(false);

  const assignedTitles = templates.data?.filter(({ id }) => templateIds.includes(id)).map(({ title }) => title);
  const isAtLimit = templateIds.length >= MAX_CHECKLISTS_PER_SITE;
  const limitText = isAtLimit ? t('sites.limitReached', { maximum: MAX_CHECKLISTS_PER_SITE }) : undefined;

  function handleCreatePress(): void {
    setIsOpen(false);
    navigation.navigate('ChecklistTemplateEditor', { isForSiteEditor: true });
  }

  return (
    <>
      <ListRow
        icon={ClipboardTextIcon}
        title={
          templateIds.length > 0 ? t('sites.editor.checklistCount', { count: templateIds.length }) : t('sites.assign')
        }
        subtitle={templateIds.length > 0 ? assignedTitles?.join(', ') : t('sites.editor.noChecklists')}
        maxLineCount={2}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('modules.checklists')}
          subtitle={limitText ?? t('sites.editor.checklistsHint')}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          {!templates.data && <QueryFallback query={templates} skeletonShape="rows" />}
          {templates.data?.length === 0 && (
            <ListRow
              icon={ClipboardTextIcon}
              title={t('sites.templates.emptyTitle')}
              subtitle={t('sites.templates.emptyText')}
            />
          )}
          {templates.data?.map((template) => (
            <SwitchRow
              key={template.id}
              title={template.title}
              subtitle={formatSchedule(template)}
              value={templateIds.includes(template.id)}
              isDisabled={isAtLimit && !templateIds.includes(template.id)}
              onChange={(isAssigned) =>
                onChange(isAssigned ? [...templateIds, template.id] : templateIds.filter((id) => id !== template.id))
              }
            />
          ))}
          <Button
            label={t('sites.templates.create')}
            icon={AddIcon}
            variant="secondary"
            size="compact"
            disabledReason={limitText}
            onPress={handleCreatePress}
          />
        </BottomSheet>
      )}
    </>
  );
}
