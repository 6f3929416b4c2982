import type { ModuleName, StaffNotification } from '@kezek/domain';
import type { DevicePermission } from './DevicePermission';

export interface PushMessage {
  /** Stable: presenting or scheduling the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** A tap opens this module. */
  module: ModuleName;
  /** If set, a tap opens this notification's record instead. */
  notification?: StaffNotification;
}

export interface PushGateway extends DevicePermission {
  /** Prepares the device for notifications and returns its token. */
  register(): Promise<string>;
  /** Cancels every scheduled notification and clears the presented ones. */
  unregister(): Promise<void>;
  /** Reports scheduled notifications that fire while the app is in the foreground. Returns a function that unsubscribes. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Reports taps, including the one that launched the app. Returns a function that unsubscribes. */
  onOpen(handler: (message: PushMessage) => void): () => void;
  present(message: PushMessage): Promise<void>;
  schedule(message: PushMessage, delayMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Plays the alert sound and vibrates. */
  playAlertSound(): void;
}
