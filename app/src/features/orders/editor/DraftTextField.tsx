import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/TextField';

/** Reports text over `maximum` instead of cutting it off, which could lose the end of an allergy note. */
export function DraftTextField({
  maximum,
  ...fieldProps
}: TextFieldProps & { value: string; maximum: number }): ReactNode {
  const { t } = useTranslation();
  const isTooLong = fieldProps.value.trim().length > maximum;

  return <TextField {...fieldProps} error={isTooLong ? t('validation.tooLong', { maximum }) : undefined} />;
}
