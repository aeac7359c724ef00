import type {Guide} from '../../../domain/api/guides';
import {api} from '../../network/api';
import {hasErrorCode} from '../../network/apiError';
import {cacheGuide} from '../../network/guidesApi';
import {writeGuide, type GuideWrite} from '../../network/writeGuide';
import {entryQueued, entrySynced} from './queueSlice';
import {selectOrganization} from './sessionSlice';
import type {AppThunk} from './store';

/** Sends `write` and caches the result, unless it belongs to another organization than the selected one. */
export const sendGuide =
  (write: GuideWrite): AppThunk<Promise<Guide>> =>
  async (dispatch, getState, {httpClient}) => {
    const guide = await writeGuide(httpClient, write);
    if (selectOrganization(getState())?.id === write.organizationId) {
      dispatch(cacheGuide(guide));
    }
    return guide;
  };

/** Saves a guide on the server, which supersedes its queued draft. */
export const saveGuide =
  (write: GuideWrite): AppThunk<Promise<Guide>> =>
  async dispatch => {
    const guide = await dispatch(sendGuide(write));
    dispatch(entrySynced(write.guideId));
    dispatch(api.util.invalidateTags(['Ledger']));
    return guide;
  };

/** Like saveGuide, but queues the draft when there is no connection or the session has expired. */
export const saveOrQueueDraft =
  (write: GuideWrite): AppThunk<Promise<'saved' | 'queued'>> =>
  async (dispatch, getState) => {
    const {userId} = getState().queue;
    try {
      await dispatch(saveGuide(write));
      return 'saved';
    } catch (error) {
      const canRetry =
        hasErrorCode(error, 'network') ||
        hasErrorCode(error, 'unauthenticated');
      if (!canRetry || getState().queue.userId !== userId) {
        throw error;
      }
      dispatch(
        entryQueued({...write, kind: 'draft', id: write.guideId, error: null}),
      );
      return 'queued';
    }
  };
