import { sendRequest } from './client';
import type { Guide, Schemas } from './types';

export function previewGuide(data: Schemas['GuideInputs']): Promise<Schemas['GuidePreview']> {
  return sendRequest({ method: 'POST', url: '/guide/preview', data });
}

export function saveGuide(data: Schemas['GuideInputs']): Promise<Guide> {
  return sendRequest({ method: 'PUT', url: '/guide', data });
}
