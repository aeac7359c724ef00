// These are thunks rather than RTK Query endpoints, so that no photo or extraction enters the store.
import type {Attachment, Extraction} from '../../domain/api/attachments';
import type {AppThunk} from '../shared/redux/store';
import {isApiError, NETWORK_ERROR, type ApiError} from './apiError';

const EXTRACTION_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 30_000;

const rethrowAsApiError = (error: unknown): never => {
  throw isApiError(error) ? error : NETWORK_ERROR;
};

export const uploadAttachment =
  (uri: string, signal: AbortSignal): AppThunk<Promise<Attachment>> =>
  (_dispatch, _getState, {httpClient, services}) => {
    const sendPhoto = async (headers: Record<string, string>) => {
      const body = (await services.photos.uploadPhoto({
        url: `${services.apiUrl}/attachments`,
        headers,
        fieldName: 'file',
        uri,
        signal,
      })) as Attachment | {error?: ApiError};
      if ('mediaKey' in body) {
        return body;
      }
      throw body.error;
    };
    return httpClient.sendWithHeaders(headers =>
      sendPhoto(headers).catch(rethrowAsApiError),
    );
  };

export const extractAttachment =
  (attachmentId: string, signal: AbortSignal): AppThunk<Promise<Extraction>> =>
  (_dispatch, _getState, {httpClient}) =>
    httpClient.sendRequest({
      method: 'POST',
      url: `/attachments/${attachmentId}/extract`,
      timeout: EXTRACTION_TIMEOUT_MS,
      signal,
    });

const readAsDataUri = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** Resolves to a data URI. Given the URL instead, Android's Image would cache the photo on disk. */
export const downloadPhoto =
  (mediaKey: string): AppThunk<Promise<string>> =>
  (_dispatch, _getState, {httpClient, services}) => {
    const fetchPhoto = async (headers: Record<string, string>) => {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
      const response = await fetch(`${services.apiUrl}/media/${mediaKey}`, {
        headers,
        signal: controller.signal,
      }).finally(() => clearTimeout(timer));
      if (!response.ok) {
        throw (await response.json()).error;
      }
      return readAsDataUri(await response.blob());
    };
    return httpClient.sendWithHeaders(headers =>
      fetchPhoto(headers).catch(rethrowAsApiError),
    );
  };
