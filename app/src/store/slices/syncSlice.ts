import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStanding } from '@/services/sync';

interface SyncState {
  standing: SyncStanding;
  /** The key of the command whose review sheet is open. */
  reviewing: string | null;
}

const initialState: SyncState = {
  standing: {
    hasLeads: false,
    isCurrent: false,
    pending: 0,
    review: 0,
    setback: null,
    progress: null,
    lastSyncAt: null,
  },
  reviewing: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    standingChanged(state, { payload }: PayloadAction<SyncStanding>) {
      state.standing = payload;
    },
    reviewOpened(state, { payload }: PayloadAction<string>) {
      state.reviewing ??= payload;
    },
    reviewClosed(state) {
      state.reviewing = null;
    },
  },
});

export const { standingChanged, reviewOpened, reviewClosed } = syncSlice.actions;
