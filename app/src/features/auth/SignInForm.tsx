import { normalizePhoneNumber, SIGN_IN_DEFAULT_COUNTRY, isOutcomeUnknown, signInInputSchema } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/FormTextField';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ArrowRightIcon, LockIcon, PhoneIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useAuthentication } from '../../data/session/sessionContexts';
import { formatError } from '../../i18n/formatError';
import { useSignIn } from './useSignIn';

const PHONE_PLACEHOLDER = '+7 700 000 00 00';

function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SignInForm({ hasChosenLocale }: { hasChosenLocale: boolean }): ReactNode {
  const { t } = useTranslation();
  const { signOutReason } = useAuthentication();
  const { submitCredentials, isPending, error, lockout } = useSignIn(hasChosenLocale);
  const { control, handleSubmit, setFocus } = useSchemaForm(signInInputSchema, { phone: '', pin: '' });
  const phone = useWatch({ control, name: 'phone' });

  // The lockout belongs to one number, so a colleague can still sign in on a shared phone.
  const isLocked = lockout !== null && lockout.phone === normalizePhoneNumber(phone, SIGN_IN_DEFAULT_COUNTRY);
  const canRetry = error !== null && isOutcomeUnknown(error);
  const submitForm = handleSubmit(submitCredentials);

  return (
    <Card>
      {signOutReason === 'session_ended' && !error && <Notice tone="info" title={t('errors.session_ended')} />}
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.phone')}
        icon={PhoneIcon}
        placeholder={PHONE_PLACEHOLDER}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('pin')}
      />
      <FormTextField
        control={control}
        name="pin"
        label={t('auth.pin')}
        icon={LockIcon}
        placeholder={t('auth.pinHint')}
        invalidMessage={t('auth.invalidPin')}
        keyboardType="number-pad"
        secureTextEntry
        returnKeyType="done"
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      {error && <Notice tone={canRetry ? 'warning' : 'danger'} title={formatError(t, error)} />}
      <Button
        label={canRetry ? t('common.retry') : t('auth.signIn')}
        icon={ArrowRightIcon}
        isLoading={isPending}
        disabledReason={
          isLocked ? t('auth.lockoutCountdown', { time: formatCountdown(lockout.remainingMs) }) : undefined
        }
        onPress={submitForm}
      />
    </Card>
  );
}
