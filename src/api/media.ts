import { getServices } from '../services/registry';
import { getAuthorizationHeaders, sendRequest } from './client';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 60_000;

export type PhotoSize = 'full' | 'thumbnail';

export function uploadPhoto(photoKey: string, file: Blob): Promise<Schemas['PhotoResponse']> {
  const data = new FormData();
  data.append('photoKey', photoKey);
  data.append('file', file);
  return sendRequest({
    method: 'POST',
    url: '/media',
    data,
    // Without it axios labels a React Native form as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function getPhotoSource(
  photoKey: string,
  size: PhotoSize,
): { uri: string; headers: Record<string, string> } {
  return {
    uri: `${getServices().apiUrl}/media/${photoKey}?size=${size}`,
    headers: getAuthorizationHeaders(),
  };
}
