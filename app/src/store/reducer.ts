import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { appearanceSlice } from './slices/appearanceSlice';
import { boardFiltersSlice } from './slices/boardFiltersSlice';
import { dashboardSlice } from './slices/dashboardSlice';
import { sessionChanged, sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

const slices = combineSlices(
  syncSlice,
  appearanceSlice,
  sessionSlice,
  boardFiltersSlice,
  dashboardSlice
);

export type StoreState = ReturnType<typeof slices>;

/** All the slices. Only the device's own choices outlive a change of member. */
export function reducer(state: StoreState | undefined, action: UnknownAction): StoreState {
  const isOtherMember =
    sessionChanged.match(action) &&
    action.payload.membership?.memberId !== state?.session.membership?.memberId;
  return slices(isOtherMember ? { appearance: state?.appearance } : state, action);
}
