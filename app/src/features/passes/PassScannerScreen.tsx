import { normalizeAccessCode } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../common/scanner/ScannerScreen';
import { useReplaceScreen } from '../../common/useReplaceScreen';

export function PassScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();

  // The scanner and the verdict replace each other, so Back always leads to the lists.
  function handleCode(input: string): void {
    replaceScreen('PassCheck', { code: normalizeAccessCode(input) });
  }

  return (
    <ScannerScreen
      title={t('passes.checkTitle')}
      subtitle={t('passes.scannerHint')}
      submitLabel={t('passes.checkCode')}
      isPending={false}
      onCode={handleCode}
    />
  );
}
