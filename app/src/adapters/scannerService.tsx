import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, ScannerService } from '../services/ScannerService';
import { toPermissionStatus } from './toPermissionStatus';

function CameraPreview({ onScan }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scannerService: ScannerService = {
  getPermissionStatus: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  CameraPreview,
};
