import { normalizeAccessCode } from '@kezek/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../common/scanner/ScannerScreen';

/** Well above a pass code's length; it shortens an unrelated QR code's payload for the query and the header. */
const MAX_CODE_LENGTH = 32;

export function PassScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The scanner and the verdict replace each other, so Back always leads to the lists.
  function handleCode(input: string): void {
    const code = normalizeAccessCode(input).slice(0, MAX_CODE_LENGTH);
    navigation.dispatch(StackActions.replace('PassCheck', { code }));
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
