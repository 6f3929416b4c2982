import { useForm, type UseFormReturnType } from '@mantine/form';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { ConsoleErrorCode } from '../i18n/formatError';

export type SchemaForm<Values, Output> = UseFormReturnType<Values, (values: Values) => Output>;

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (String(issue.input ?? '').trim() === '') return t('validation.required');
  if (issue.code === 'too_big' && issue.origin === 'string') return t('validation.tooLong', { maximum: issue.maximum });
  if (issue.code === 'too_big') return t('errors.input_too_large', { maximum: issue.maximum });

  const errorCode: ConsoleErrorCode | undefined = issue.code === 'custom' ? issue.params?.errorCode : undefined;
  return t(errorCode ? `errors.${errorCode}` : 'validation.invalid');
}

/** A form validated by its command's schema, with translated messages. It submits the parsed values. */
export function useSchemaForm<Values extends Record<string, unknown>, Output>(
  schema: z.ZodType<Output>,
  initialValues: Values,
): SchemaForm<Values, Output> {
  const { t } = useTranslation();

  return useForm<Values, (values: Values) => Output>({
    initialValues,
    transformValues: (values) => schema.parse(values),
    validate: (values) => {
      const issues = schema.safeParse(values, { error: (issue) => describeIssue(t, issue) }).error?.issues ?? [];
      return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
    },
  });
}
