import { normalizeAccessCode } from '@kezek/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScannerScreen } from '../../common/scanner/ScannerScreen';

export function PassScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The scanner and the verdict replace each other, so Back always leads to the lists.
  function handleCode(input: string): void {
    const code = normalizeAccessCode(input);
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
