import type { VisitPass } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import type { ButtonProps } from '../../components/Button';
import { LogoutIcon } from '../../components/icons';
import { showToast } from '../../services/showToast';

export function RecordExitButton({ pass, size }: { pass: VisitPass } & Pick<ButtonProps, 'size'>): ReactNode {
  const { t } = useTranslation();

  return (
    <CommandButton
      command="recordPassExit"
      input={{ passId: pass.id }}
      label={t('passes.recordExit')}
      accessibilityLabel={`${t('passes.recordExit')}: ${pass.visitorName}`}
      icon={LogoutIcon}
      variant={size === 'compact' ? 'secondary' : 'surface'}
      size={size}
      onSuccess={() => showToast({ kind: 'success', message: t('passes.exitRecorded', { name: pass.visitorName }) })}
    />
  );
}
