import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../common/scanner/ScannerScreen';
import { useReplaceScreen } from '../../common/useReplaceScreen';
import { useCommand } from '../../data/commands/useCommand';
import { formatError } from '../../i18n/formatError';
import { useServices } from '../../services/Services';

export function BookingScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const { device } = useServices();
  const redeemPass = useCommand('redeemBookingPass');
  const [errorText, setErrorText] = useState<string>();

  function handleCode(code: string): void {
    setErrorText(undefined);
    redeemPass.execute(
      { code },
      {
        onSuccess: (result) => {
          if (result.verdict !== 'accepted') device.playHaptic('error');
          replaceScreen('BookingPass', result);
        },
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
