import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { DevicePermission, PermissionStatus } from '../services/DevicePermission';
import { useIsForeground } from './connectivity/ConnectivityProvider';

export interface DevicePermissionState {
  /** Undefined until the phone has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** A system permission's status, shared by `name` and read again when the user returns from the phone's settings. */
export function useDevicePermission(name: string, permission: DevicePermission): DevicePermissionState {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permission.getPermissionStatus(),
  });

  useEffect(() => {
    if (isForeground) void refetch({ cancelRefetch: false });
  }, [isForeground, refetch]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await permission.requestPermission();
    queryClient.setQueryData(['permission', name], nextStatus);
    return nextStatus;
  }, [queryClient, name, permission]);

  return { status, requestPermission };
}
