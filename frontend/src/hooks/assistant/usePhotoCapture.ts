import { useEffect, useRef, useState } from 'react';

import type { Photo, PhotoSource } from '../../services/cameraService';
import { useServices } from '../useServices';

export type CaptureError = 'too_large' | 'failed';

type CaptureState =
  | { step: 'closed' }
  | { step: 'source'; error?: CaptureError }
  | { step: 'preparing' }
  | { step: 'denied' }
  | { step: 'preview'; photo: Photo };

export interface PhotoCapture {
  state: CaptureState;
  showSources: () => void;
  capturePhoto: (source: PhotoSource) => Promise<void>;
  closeCapture: () => void;
}

/** The steps from the camera button to the preview. The photo's file lives only during the preview. */
export const usePhotoCapture = (): PhotoCapture => {
  const { camera } = useServices();
  const [state, setState] = useState<CaptureState>({ step: 'closed' });
  const photo = state.step === 'preview' ? state.photo : null;
  // Aborted when the user leaves, so that a late photo is deleted instead of shown.
  const activeCapture = useRef<AbortController>(null);

  useEffect(() => () => activeCapture.current?.abort(), []);
  useEffect(() => {
    if (photo) return () => camera.deletePhoto(photo);
  }, [camera, photo]);

  const capturePhoto = async (source: PhotoSource) => {
    const controller = new AbortController();
    activeCapture.current = controller;
    setState({ step: 'preparing' });
    const result = await camera.capturePhoto(source).catch(() => ({ status: 'failed' }) as const);

    if (controller.signal.aborted) {
      if (result.status === 'captured') camera.deletePhoto(result.photo);
    } else if (result.status === 'captured') setState({ step: 'preview', photo: result.photo });
    else if (result.status === 'denied') setState({ step: 'denied' });
    else if (result.status === 'cancelled') setState({ step: 'source' });
    else setState({ step: 'source', error: result.status });
  };

  const closeCapture = () => {
    activeCapture.current?.abort();
    setState({ step: 'closed' });
  };

  return { state, capturePhoto, closeCapture, showSources: () => setState({ step: 'source' }) };
};
