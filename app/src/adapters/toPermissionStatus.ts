import type { PermissionStatus } from '../services/DevicePermission';

export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'denied';
}
