import {isAxiosError} from 'axios';
import type {ErrorBody, ErrorCode} from '../../domain/errors';

/** The server's error body, or the code `network` when the server did not answer. */
export interface ApiError extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | 'network';
}

export const NETWORK_ERROR: ApiError = {
  code: 'network',
  message: 'The server did not answer.',
};

export const isApiError = (value: unknown): value is ApiError =>
  typeof value === 'object' &&
  value !== null &&
  !(value instanceof Error) &&
  'code' in value &&
  'message' in value;

export const hasErrorCode = (
  value: unknown,
  code: ApiError['code'],
): value is ApiError => isApiError(value) && value.code === code;

/** A response without the API's error body comes from a proxy, so the server counts as unreachable. */
export const toApiError = (error: unknown): ApiError => {
  const body: unknown = isAxiosError(error)
    ? error.response?.data?.error
    : undefined;
  return isApiError(body) ? body : NETWORK_ERROR;
};
