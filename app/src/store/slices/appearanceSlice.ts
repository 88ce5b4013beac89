import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '@/theme';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: (): Appearance => 'system',
  reducers: {
    appearanceChosen: (_, action: PayloadAction<Appearance>) => action.payload,
  },
});

export const { appearanceChosen } = appearanceSlice.actions;
