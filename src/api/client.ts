import axios, { type AxiosRequestConfig } from 'axios';
import { getServices } from '../services/registry';
import { convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiSession {
  token: string;
  onUnauthorized: () => void;
  abortController: AbortController;
}

let session: ApiSession | null = null;

export function openApiSession(token: string, onUnauthorized: () => void): void {
  closeApiSession();
  session = { token, onUnauthorized, abortController: new AbortController() };
}

/** Aborts the session's requests, so that no response outlives its account. */
export function closeApiSession(): void {
  session?.abortController.abort();
  session = null;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<Body = void>(config: AxiosRequestConfig): Promise<Body> {
  const requestSession = session;
  try {
    const response = await axios.request<Body>({
      baseURL: getServices().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      signal: requestSession?.abortController.signal,
      ...config,
      headers: { ...getAuthorizationHeaders(), ...config.headers },
    });
    return response.data;
  } catch (error) {
    const apiError = convertToApiError(error);
    if (apiError.code === 'unauthorized' && session === requestSession) session?.onUnauthorized();
    throw apiError;
  }
}
