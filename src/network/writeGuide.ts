import type {AxiosRequestConfig} from 'axios';
import {
  guideFieldsSchema,
  guideItemSchema,
  type CreateGuideRequest,
  type Guide,
  type GuideFieldsRequest,
} from '../../domain/api/guides';
import {createErrorDetail} from '../../domain/errors';
import {hasErrorCode} from './apiError';
import type {HttpClient} from './httpClient';

/** Shorter than the default, because a draft that times out is queued and a repeat is safe. */
const WRITE_TIMEOUT_MS = 10_000;

export interface GuideWrite {
  guideId: string;
  organizationId: string;
  fields: CreateGuideRequest;
  /** The server state that `fields` was edited from; null for a new guide. */
  base: {version: number; fields: CreateGuideRequest} | null;
  /** This device's earlier writes, any of which may have reached the server. */
  earlierFields: CreateGuideRequest[];
}

const comparedFieldsSchema = guideFieldsSchema.extend({
  items: guideItemSchema.omit({id: true}).array(),
});

const serializeFields = (fields: GuideFieldsRequest) =>
  JSON.stringify(
    comparedFieldsSchema.parse(fields),
    (_key, value) => value ?? undefined,
  );

/** Tells whether writing `fields` yields `guide`. The server fills in a missing `companyId`. */
const hasFields = (guide: Guide, fields: GuideFieldsRequest) =>
  serializeFields(guide) ===
  serializeFields({...fields, companyId: fields.companyId ?? guide.companyId});

/**
 * Creates or updates a guide, and is safe to repeat after a lost response. It overwrites a server state
 * that equals one of `earlierFields`, and rejects with `stale_version` on any other newer state.
 */
export const writeGuide = async (
  httpClient: HttpClient,
  {guideId, organizationId, fields, base, earlierFields}: GuideWrite,
): Promise<Guide> => {
  const url = `/guides/${guideId}`;
  const sendRequest = (config: AxiosRequestConfig) =>
    httpClient.sendRequest<Guide>(
      {...config, timeout: WRITE_TIMEOUT_MS},
      organizationId,
    );
  const updateGuide = (version: number) =>
    sendRequest({method: 'PUT', url, data: {...fields, version}});

  const reconcileGuide = (serverGuide: Guide) => {
    const holdsEarlierWrite = earlierFields
      .filter(earlier => serializeFields(earlier) !== serializeFields(fields))
      .some(earlier => hasFields(serverGuide, earlier));
    if (holdsEarlierWrite && serverGuide.status === 'draft') {
      return updateGuide(serverGuide.version);
    }
    if (hasFields(serverGuide, fields)) {
      return serverGuide;
    }
    throw createErrorDetail('stale_version');
  };

  const isFirstWrite = earlierFields.length === 0;
  if (base === null) {
    // A repeated create ignores its body and answers with the existing guide.
    const serverGuide = await sendRequest({
      method: 'POST',
      url: '/guides',
      data: {...fields, id: guideId},
    });
    return isFirstWrite ? serverGuide : reconcileGuide(serverGuide);
  }
  try {
    return await updateGuide(base.version);
  } catch (error) {
    if (isFirstWrite || !hasErrorCode(error, 'stale_version')) {
      throw error;
    }
    return reconcileGuide(await sendRequest({url}));
  }
};
