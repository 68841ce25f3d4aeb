import type { CameraService } from '../cameraService';

export const createDeviceCamera = (): CameraService => ({});
