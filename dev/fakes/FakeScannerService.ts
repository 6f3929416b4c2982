import type { CameraPreviewProps, ScannerService } from '@kezek/app/src/services/ScannerService';
import { useEffect, type ComponentType } from 'react';
import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

function createCameraPreview(scans: Emitter<string>): ComponentType<CameraPreviewProps> {
  return function FakeCameraPreview({ onScan }) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return null;
  };
}

export class FakeScannerService extends FakePermission implements ScannerService {
  private readonly scans = new Emitter<string>();
  readonly CameraPreview = createCameraPreview(this.scans);

  get isCameraActive(): boolean {
    return this.scans.listenerCount > 0;
  }

  scanCode(code: string): void {
    this.scans.emit(code);
  }
}
