import { isAxiosError } from 'axios';

export interface ApiError {
  /** The server's error code, or NETWORK, TIMEOUT or UNKNOWN. */
  code: string;
  status?: number;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<{ code?: string } | null>(error)) return { code: 'UNKNOWN' };
  if (error.response) return { code: error.response.data?.code ?? 'UNKNOWN', status: error.response.status };
  return { code: error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK' };
}

/** Returns the code of the `error` of an RTK Query hook, or of a rejected `unwrap()`. */
export function getErrorCode(error: unknown): string {
  return (error as Partial<ApiError> | undefined)?.code ?? 'UNKNOWN';
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const { status } = error as ApiError;
  return status === undefined || status >= 500;
}
