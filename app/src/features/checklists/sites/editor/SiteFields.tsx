import type { SiteDetails } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../common/forms/FormTextField';
import { RadiusSlider } from './RadiusSlider';
import { TemplatePicker } from './TemplatePicker';

interface SiteFieldsProps {
  control: Control<SiteDetails>;
  onRadiusRelease: (radiusM: number) => void;
}

export function SiteFields({ control, onRadiusRelease }: SiteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const radius = useController({ control, name: 'radiusM' }).field;
  const templateIds = useController({ control, name: 'templateIds' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('sites.editor.name')}
        placeholder={t('sites.editor.namePlaceholder')}
        returnKeyType="done"
      />
      <RadiusSlider radiusM={radius.value} onChange={radius.onChange} onRelease={onRadiusRelease} />
      {templateIds.value && <TemplatePicker templateIds={templateIds.value} onChange={templateIds.onChange} />}
    </>
  );
}
