import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionState } from '@/services/session';

const initialState: SessionState = { status: 'starting', serverUrl: '', membership: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const { sessionChanged } = sessionSlice.actions;
