/** `requestable` means that the system prompt can be shown; `denied` can be changed only in the phone's settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface DevicePermission {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
