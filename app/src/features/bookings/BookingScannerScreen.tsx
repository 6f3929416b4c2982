import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../common/scanner/ScannerScreen';
import { useCommand } from '../../data/commands/useCommand';
import { formatError } from '../../i18n/formatError';

export function BookingScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const redeemPass = useCommand('redeemBookingPass');
  const [errorText, setErrorText] = useState<string>();

  function handleCode(code: string): void {
    setErrorText(undefined);
    redeemPass.execute(
      { code },
      {
        onSuccess: (result) => navigation.dispatch(StackActions.replace('BookingPass', result)),
        onError: (error) => setErrorText(formatError(t, error)),
      },
    );
  }

  return (
    <ScannerScreen
      title={t('bookings.pass.title')}
      submitLabel={t('bookings.pass.submit')}
      isPending={redeemPass.isPending}
      error={errorText}
      onCode={handleCode}
    />
  );
}
