import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BoardFilters } from '@/services/replica/boardQueries';

const unfiltered: BoardFilters = { ownerId: null, source: null, examId: null };

export const boardFiltersSlice = createSlice({
  name: 'boardFilters',
  initialState: unfiltered,
  reducers: {
    boardFiltered: (filters, action: PayloadAction<Partial<BoardFilters>>) => ({
      ...filters,
      ...action.payload,
    }),
    boardFiltersCleared: () => unfiltered,
  },
});

export const { boardFiltered, boardFiltersCleared } = boardFiltersSlice.actions;
