import type { MarkReceipt, TimeMarkKind } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../common/scanner/ScannerScreen';
import { useCommand } from '../../data/commands/useCommand';
import { formatError } from '../../i18n/formatError';
import { MarkSuccessSheet } from './MarkSuccessSheet';

export function PointScannerScreen({ route }: StaticScreenProps<{ kind: TimeMarkKind }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markTime = useCommand('markTimeByCode');
  const [errorText, setErrorText] = useState<string>();
  const [receipt, setReceipt] = useState<MarkReceipt | null>(null);
  const { kind } = route.params;

  function handleCode(code: string): void {
    if (receipt) return;

    setErrorText(undefined);
    markTime.execute(
      { kind, code },
      { onSuccess: setReceipt, onError: (error) => setErrorText(formatError(t, error)) },
    );
  }

  return (
    <ScannerScreen
      title={t(`time.kinds.${kind}`)}
      subtitle={t('time.scannerHint')}
      submitLabel={t(`time.mark.${kind}`)}
      isPending={markTime.isPending}
      error={errorText}
      onCode={handleCode}
    >
      {receipt && <MarkSuccessSheet receipt={receipt} onClose={navigation.goBack} />}
    </ScannerScreen>
  );
}
