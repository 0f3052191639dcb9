import type * as Native from './barcodeCamera';

export const useCameraAccess: typeof Native.useCameraAccess = () => ({ state: 'absent', ask: () => {} });
export const BarcodeCamera: typeof Native.BarcodeCamera = () => null;
