import { getCalendarDate, getTimeOfDay, type RequestField } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import type { RequestFormOutput, RequestFormValues } from './requestFormSchema';

export const TEXT_INPUT_PROPS = {
  text: {},
  number: { keyboardType: 'numeric' },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
} as const;

interface RequestFieldInputProps {
  control: Control<RequestFormValues, unknown, RequestFormOutput>;
  field: RequestField;
}

/** The control for one of a request type's own fields. */
export function RequestFieldInput({ control, field }: RequestFieldInputProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().business;
  const nowMs = useNow();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `fields.${field.key}`, shouldUnregister: true });
  const text = typeof value === 'string' ? value : '';
  const fieldProps = {
    label: field.isRequired ? field.label : t('requests.optionalField', { label: field.label }),
    error: fieldState.error?.message,
  };

  function handleChoosePress(): void {
    Keyboard.dismiss();
    onChange(field.kind === 'date' ? getCalendarDate(nowMs, timezone) : getTimeOfDay(nowMs, timezone));
  }

  switch (field.kind) {
    case 'boolean':
    case 'choice': {
      const answers = field.kind === 'boolean' ? [true, false] : field.options;
      const labels = field.kind === 'boolean' ? [t('common.yes'), t('common.no')] : field.options;
      return (
        <Field {...fieldProps}>
          <ChipGroup
            variant="field"
            options={labels.map((label, index) => ({ label, value: index }))}
            value={answers.findIndex((answer) => answer === value)}
            onChange={(index) => onChange(answers[index] === value && !field.isRequired ? null : answers[index])}
          />
        </Field>
      );
    }
    case 'date':
    case 'time': {
      if (text === '') {
        return (
          <Field {...fieldProps}>
            <Button
              label={t('common.dates.choose')}
              accessibilityLabel={`${t('common.dates.choose')}: ${field.label}`}
              variant="secondary"
              size="compact"
              onPress={handleChoosePress}
            />
          </Field>
        );
      }
      return (
        <>
          <DateTimeField {...fieldProps} mode={field.kind} value={text} onChange={onChange} isInitiallyOpen />
          {!field.isRequired && (
            <Button label={t('common.remove')} variant="secondary" size="compact" onPress={() => onChange(null)} />
          )}
        </>
      );
    }
    default:
      return (
        <TextField {...fieldProps} {...TEXT_INPUT_PROPS[field.kind]} ref={ref} value={text} onChangeText={onChange} />
      );
  }
}
