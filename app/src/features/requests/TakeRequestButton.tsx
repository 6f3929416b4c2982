import { formatRequestTitle, type ServiceRequest } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import type { ButtonProps } from '../../components/Button';
import { showToast } from '../../services/showToast';

interface TakeRequestButtonProps extends Pick<ButtonProps, 'size' | 'icon'> {
  request: ServiceRequest;
}

export function TakeRequestButton({ request, ...buttonProps }: TakeRequestButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <CommandButton
      {...buttonProps}
      command="takeRequest"
      input={{ requestId: request.id }}
      label={t('common.take')}
      accessibilityLabel={`${t('common.take')}: ${formatRequestTitle(request)}`}
      onSuccess={() => showToast({ kind: 'success', message: t('requests.taken') })}
    />
  );
}
