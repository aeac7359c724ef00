import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {ApiError} from '../../network/apiError';
import type {GuideWrite} from '../../network/writeGuide';
import {
  membershipEnded,
  selectOrganization,
  signedIn,
  signedOut,
} from './sessionSlice';

/** The version of the stored QueueState. A change to its shape needs a redux-persist migration. */
export const QUEUE_VERSION = 1;

interface BaseEntry {
  /** The id of the guide or note, generated on the device. */
  id: string;
  guideId: string;
  organizationId: string;
  /** The server's refusal. An entry that has one is not replayed. */
  error: ApiError | null;
}

export interface QueuedDraft extends BaseEntry, GuideWrite {
  kind: 'draft';
}

export interface QueuedNote extends BaseEntry {
  kind: 'note';
  guideNumber: string;
  text: string;
  createdAt: string;
}

export type QueueEntry = QueuedDraft | QueuedNote;

interface QueueState {
  /** The author of `entries`. It outlives an expired session. */
  userId: string | null;
  /** In replay order, for all of the user's organizations. */
  entries: QueueEntry[];
}

const initialState: QueueState = {userId: null, entries: []};

export const isNewDraft = (entry: QueueEntry): boolean =>
  entry.kind === 'draft' && entry.base === null;

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueReset: (_state, {payload: userId}: PayloadAction<string>) => ({
      userId,
      entries: [],
    }),
    /** Appends the entry, or replaces the one with the same id at its index. */
    entryQueued: ({entries}, {payload}: PayloadAction<QueueEntry>) => {
      const index = entries.findIndex(entry => entry.id === payload.id);
      entries[index === -1 ? entries.length : index] = payload;
    },
    entrySynced: (state, {payload: id}: PayloadAction<string>) => {
      state.entries = state.entries.filter(entry => entry.id !== id);
    },
    /** Discarding a new draft also discards its notes. */
    entryDiscarded: (state, {payload}: PayloadAction<QueueEntry>) => {
      state.entries = state.entries.filter(entry =>
        isNewDraft(payload)
          ? entry.guideId !== payload.guideId
          : entry.id !== payload.id,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: user}) =>
        state.userId === user.id ? state : {userId: user.id, entries: []},
      )
      .addCase(signedOut, () => initialState)
      .addCase(membershipEnded, (state, {payload: organizationId}) => {
        state.entries = state.entries.filter(
          entry => entry.organizationId !== organizationId,
        );
      }),
  selectors: {selectQueue: state => state.entries},
});

export const {queueReset, entryQueued, entrySynced, entryDiscarded} =
  queueSlice.actions;
export const {selectQueue} = queueSlice.selectors;

/** The entries of the selected organization. */
export const selectOrganizationQueue = createSelector(
  [selectQueue, selectOrganization],
  (entries, organization) =>
    entries.filter(entry => entry.organizationId === organization?.id),
);

const selectGuideQueue = createSelector(
  [selectOrganizationQueue, (_state, guideId: string | undefined) => guideId],
  (entries, guideId) => entries.filter(entry => entry.guideId === guideId),
);

export const selectQueuedDraft = createSelector([selectGuideQueue], entries =>
  entries.find(entry => entry.kind === 'draft'),
);

export const selectQueuedNotes = createSelector([selectGuideQueue], entries =>
  entries.filter(entry => entry.kind === 'note'),
);
