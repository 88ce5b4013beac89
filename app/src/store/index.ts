import { configureStore } from '@reduxjs/toolkit';

import { reducer } from './reducer';

export type { StoreState } from './reducer';

export const store = configureStore({ reducer, devTools: false });

export type StoreDispatch = typeof store.dispatch;
