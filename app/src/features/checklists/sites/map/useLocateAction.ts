import type { Position } from '@kezek/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRequestLocationAccess } from '../../../../common/location/LocationAccessProvider';
import type { LivePosition } from '../../../../common/location/useLivePosition';
import { useServices } from '../../../../services/Services';
import { showToast } from '../../../../services/showToast';

/** The props of a button that finds the phone's position, asking for permission first if needed. */
export function useLocateAction(
  { problem, getFreshPosition }: LivePosition,
  onLocate: (position: Position) => void,
): { onPress: () => void; isLoading: boolean } {
  const { t } = useTranslation();
  const { device } = useServices();
  const requestLocationAccess = useRequestLocationAccess();
  const request = useMutation({
    mutationFn: getFreshPosition,
    onSuccess: (position) =>
      position ? onLocate(position) : showToast({ kind: 'error', message: t('sites.map.positionNotFound') }),
  });

  function handlePress(): void {
    if (problem === 'not_requested') return requestLocationAccess({ onGranted: request.mutate });
    if (problem !== 'denied') return request.mutate();

    const action = { label: t('common.openSettings'), onPress: () => device.openSettings() };
    showToast({ kind: 'error', message: t('location.problems.denied.title'), action });
  }

  return { onPress: handlePress, isLoading: request.isPending };
}
