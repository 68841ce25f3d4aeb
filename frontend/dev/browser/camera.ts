import type { CameraService } from '../../src/services/cameraService';

export const createBrowserCamera = (): CameraService => ({});
