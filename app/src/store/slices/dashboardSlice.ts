import type { LeadFilters, PeriodChoice } from '@clinic-crm/core/dashboard';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DashboardChoices {
  choice: PeriodChoice;
  /** Null until the member chooses, because the default depends on their role. */
  filters: LeadFilters | null;
}

const untouched: DashboardChoices = { choice: { preset: 30 }, filters: null };

export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState: untouched,
  reducers: {
    dashboardChosen: (choices, action: PayloadAction<Partial<DashboardChoices>>) => ({
      ...choices,
      ...action.payload,
    }),
  },
});

export const { dashboardChosen } = dashboardSlice.actions;
