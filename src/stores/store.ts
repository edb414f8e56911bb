import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { deviceSlice } from './device';
import { liveSeatSlice } from './liveSeat';
import { progressSlice } from './progress';
import { sessionsSlice } from './sessions';
import { settingsSlice } from './settings';
import { unlockSlice } from './unlock';

/** Slices that load with their screens add themselves here, and inject themselves into `rootReducer`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface LazySlices {}

export const rootReducer = combineSlices(
  deviceSlice,
  settingsSlice,
  unlockSlice,
  progressSlice,
  sessionsSlice,
  liveSeatSlice,
).withLazyLoadedSlices<LazySlices>();

export const store = configureStore({ reducer: rootReducer, devTools: __DEV__ });

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = typeof store.dispatch;
export type Thunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
