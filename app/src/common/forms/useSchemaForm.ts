import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { formatError } from '../../i18n/formatError';

function formatIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom' && issue.params?.errorCode) return formatError(t, { code: issue.params.errorCode });
  if (issue.code === 'too_big')
    return t(issue.origin === 'string' ? 'validation.tooLong' : 'errors.input_too_large', { maximum: issue.maximum });

  const isBlank = !issue.input || (issue.code === 'too_small' && issue.origin !== 'number');
  return t(isBlank ? 'validation.required' : 'validation.invalid');
}

/**
 * A form validated by the schema that the server uses, with translated messages.
 * A refinement names its message with `{ params: { errorCode } }`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: (issue) => formatIssue(t, issue) }) });
}
