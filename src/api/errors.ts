import { isAxiosError } from 'axios';
import type { Schemas } from './types';

/** A failed API call. `status` is null, and `code` is `unreachable`, when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    readonly field: string | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API call failed with status ${status} and code ${code}`);
  }
}

/** The code of an error response that a proxy, not the API, produced. */
export const GATEWAY_ERROR_CODE = 'gateway_error';

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error) || !error.response) {
    return new ApiError(null, 'unreachable');
  }
  const { status, data, headers } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']) || null;
  return new ApiError(status, data?.code ?? GATEWAY_ERROR_CODE, data?.field, retryAfterSeconds);
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}
