import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LocationIcon, LocationOffIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/Services';
import { useRequestLocationAccess } from './LocationAccessProvider';
import type { LivePosition } from './useLivePosition';

/** Names the cause of a missing position and offers its remedy. Renders nothing when there is no problem. */
export function LocationProblemNotice({ livePosition }: { livePosition: LivePosition }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const requestLocationAccess = useRequestLocationAccess();
  const retry = useMutation({ mutationFn: livePosition.getFreshPosition });
  const { problem } = livePosition;
  if (!problem) return null;

  function getRemedy(): { label: string; onPress: () => void } {
    if (problem === 'not_requested') return { label: t('location.allow'), onPress: () => requestLocationAccess({}) };
    if (problem === 'denied' || problem === 'approximate')
      return { label: t('common.openSettings'), onPress: () => device.openSettings() };
    return { label: t('common.retry'), onPress: retry.mutate };
  }

  const isPrompt = problem === 'not_requested';
  return (
    <Notice
      tone={isPrompt ? 'info' : 'warning'}
      icon={isPrompt ? LocationIcon : LocationOffIcon}
      title={t(`location.problems.${problem}.title`)}
      text={t(`location.problems.${problem}.text`)}
    >
      <Button {...getRemedy()} variant="surface" size="compact" isLoading={retry.isPending} />
    </Notice>
  );
}
