import type { StoreState } from '../reducer';

export const selectSession = (state: StoreState) => state.session;
export const selectAppearance = (state: StoreState) => state.appearance;
