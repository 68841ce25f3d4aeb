export type PhotoSource = 'camera' | 'library';

/** A compressed JPEG without metadata. */
export interface Photo {
  uri: string;
  /** The value that the platform's FormData uploads as a file. */
  file: Blob | { uri: string; name: string; type: string };
}

export type CaptureResult =
  | { status: 'captured'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'too_large' };

export interface CameraService {
  /** Asks for the permission if needed. Rejects when the camera or the image cannot be opened. */
  capturePhoto(source: PhotoSource): Promise<CaptureResult>;
  /** Never throws. */
  deletePhoto(photo: Photo): void;
}
