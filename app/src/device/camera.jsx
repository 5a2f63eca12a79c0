import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { permissionState } from './permission';

function Viewfinder({ torch, onScan }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera = {
  access: async () => permissionState(await Camera.getCameraPermissionsAsync()),
  ask: () => Camera.requestCameraPermissionsAsync(),
  Viewfinder,
};
