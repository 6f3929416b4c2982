import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackgroundGradient } from '../components/BackgroundGradient';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { WarningIcon } from '../components/icons';
import { layoutStyles } from '../components/layoutStyles';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.fill}>
      <BackgroundGradient />
      <EmptyState icon={WarningIcon} tone="danger" title={t('common.crash.title')} text={t('common.crash.text')}>
        <Button label={t('common.crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
