import type { DevicePermission, PermissionStatus } from '@kezek/app/src/services/DevicePermission';

export class FakePermission implements DevicePermission {
  permissionStatus: PermissionStatus = 'granted';
  /** What the user answers to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'requestable') {
      this.promptCount += 1;
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  }
}
