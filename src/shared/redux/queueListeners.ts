import type {Note} from '../../../domain/api/notes';
import {createErrorDetail} from '../../../domain/errors';
import {api} from '../../network/api';
import {isApiError, type ApiError} from '../../network/apiError';
import {guidesApi} from '../../network/guidesApi';
import {selectIsOffline} from './connectionSlice';
import {sendGuide} from './guideThunks';
import {
  entryQueued,
  entrySynced,
  isNewDraft,
  selectQueue,
  type QueuedNote,
  type QueueEntry,
} from './queueSlice';
import {selectUser} from './sessionSlice';
import type {AppThunk, RootState, StartListening} from './store';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After this many consecutive failures a server error counts as a refusal, which unblocks the queue. */
const MAX_SERVER_ERROR_RETRY_COUNT = 3;
const TRANSIENT_ERROR_CODES: ApiError['code'][] = [
  'network',
  'rate_limited',
  'unauthenticated',
];

const isRefusal = (error: ApiError, retryCount: number) =>
  !TRANSIENT_ERROR_CODES.includes(error.code) &&
  (error.code !== 'internal' || retryCount >= MAX_SERVER_ERROR_RETRY_COUNT);

/** The oldest entry that can be sent now. A note waits until its guide exists on the server. */
const selectNextEntry = (state: RootState): QueueEntry | undefined => {
  if (selectIsOffline(state) || selectUser(state)?.id !== state.queue.userId) {
    return undefined;
  }
  const entries = selectQueue(state);
  const newGuideIds = new Set(
    entries.filter(isNewDraft).map(entry => entry.guideId),
  );
  return entries.find(
    ({kind, guideId, error}) =>
      error === null && (kind === 'draft' || !newGuideIds.has(guideId)),
  );
};

const sendNote =
  ({id, guideId, organizationId, text}: QueuedNote): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {httpClient}) => {
    const note = await httpClient.sendRequest<Note>(
      {method: 'POST', url: `/guides/${guideId}/notes`, data: {id, text}},
      organizationId,
    );
    dispatch(
      guidesApi.util.updateQueryData('listNotes', guideId, notes => [
        ...notes.filter(other => other.id !== id),
        note,
      ]),
    );
  };

/** A draft's own `fields` count as an earlier write, because a previous replay may have delivered them. */
const sendEntry = (entry: QueueEntry): AppThunk<Promise<unknown>> =>
  entry.kind === 'note'
    ? sendNote(entry)
    : sendGuide({
        ...entry,
        earlierFields: [...entry.earlierFields, entry.fields],
      });

/** Resolves to false after a transient failure, which leaves the entry in the queue. */
const replayEntry =
  (entry: QueueEntry, retryCount: number): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    // The user can edit or discard the entry while its request is in flight.
    const isUnchanged = () => selectQueue(getState()).includes(entry);
    try {
      await dispatch(sendEntry(entry));
      if (isUnchanged()) {
        dispatch(entrySynced(entry.id));
      }
    } catch (cause) {
      const error = isApiError(cause) ? cause : createErrorDetail('internal');
      if (!isRefusal(error, retryCount)) {
        return false;
      }
      if (isUnchanged()) {
        dispatch(entryQueued({...entry, error}));
      }
    }
    return true;
  };

/** Replays the queue in order, one request at a time, whenever it holds an entry that can be sent. */
export const addQueueListeners = (startListening: StartListening) => {
  let isReplaying = false;
  startListening({
    predicate: (_action, state) =>
      !isReplaying && selectNextEntry(state) !== undefined,
    effect: async (_action, listener) => {
      const {dispatch, getState} = listener;
      isReplaying = true;
      let retryCount = 0;
      let entry = selectNextEntry(getState());
      while (entry) {
        if (await dispatch(replayEntry(entry, retryCount))) {
          retryCount = 0;
        } else {
          await listener.condition(
            (_nextAction, state) => selectNextEntry(state) === undefined,
            Math.min(
              FIRST_RETRY_DELAY_MS * 2 ** retryCount,
              MAX_RETRY_DELAY_MS,
            ),
          );
          retryCount += 1;
        }
        entry = selectNextEntry(getState());
      }
      isReplaying = false;
      dispatch(api.util.invalidateTags(['Ledger']));
    },
  });
};
