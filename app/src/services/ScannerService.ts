import type { ComponentType } from 'react';
import type { DevicePermission } from './DevicePermission';

export interface CameraPreviewProps {
  /** Called repeatedly for as long as a code is in view. */
  onScan: (code: string) => void;
}

export interface ScannerService extends DevicePermission {
  /** Fills its parent. Only one may be mounted at a time. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
