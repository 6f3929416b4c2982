import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueries } from '../../../../data/queries/combineQueries';
import { FormLoader } from '../FormLoader';
import { TemplateForm } from './TemplateForm';
import { useChecklistTemplates } from './useChecklistTemplates';

type TemplateEditorScreenProps = StaticScreenProps<{ templateId?: string; isForSiteEditor?: boolean }>;

export function TemplateEditorScreen({ route }: TemplateEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { templateId, isForSiteEditor } = route.params;
  const templateQuery = combineQueries(
    [useChecklistTemplates()],
    (templates) => templates.find(({ id }) => id === templateId) ?? null,
  );

  if (!templateId) return <TemplateForm isForSiteEditor={isForSiteEditor} />;
  return (
    <FormLoader title={t('sites.templates.editTitle')} query={templateQuery}>
      {(template) => <TemplateForm template={template} />}
    </FormLoader>
  );
}
