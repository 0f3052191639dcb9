import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

export interface CameraAccess {
  state: 'unknown' | 'unasked' | 'refused' | 'allowed' | 'absent';
  /** Asks for the camera, or opens the phone's settings when it will not ask again. */
  ask: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, request] = useCameraPermissions();
  if (permission && !permission.granted && !permission.canAskAgain)
    return { state: 'refused', ask: () => void Linking.openSettings() };
  const state = permission ? (permission.granted ? 'allowed' : 'unasked') : 'unknown';
  return { state, ask: () => void request() };
}

/** Fills its parent, and reports each EAN-13 barcode that it sees, many times a second. */
export function BarcodeCamera({ onCode }: { onCode?: (digits: string) => void }): ReactElement | null {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['ean13'] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      style={StyleSheet.absoluteFill}
    />
  );
}
