import { useMutation } from '@tanstack/react-query';
import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import type { RefObject } from 'react';

const MAX_RETRY_COUNT = 20;
const RETRY_DELAY_MS = 100;

/** expo-camera can call `onCameraReady` before its first frame, so an early capture is retried. */
export function useTakePicture(
  camera: RefObject<CameraView | null>,
): () => Promise<CameraCapturedPicture | undefined> {
  const { mutateAsync } = useMutation({
    mutationFn: async () => camera.current?.takePictureAsync(),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY',
    retryDelay: RETRY_DELAY_MS,
  });
  return mutateAsync;
}
