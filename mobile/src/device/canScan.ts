import { Platform } from 'react-native';

/** Barcodes are read on phones only: expo-camera's web build fetches its decoder from another host. */
export const CAN_SCAN = Platform.OS !== 'web';
