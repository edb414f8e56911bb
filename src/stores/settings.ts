import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_STATE, isLocked } from '../rules/access';
import type { StateCode } from '../rules/bank/states';
import { vault } from '../services/storage';
import { settingsShelf, type Settings } from '../services/storage/shelves';
import type { RootState, Thunk } from './store';

export const DEFAULT_SETTINGS: Settings = {
  currentState: FREE_STATE,
  sound: true,
  haptics: true,
  displayName: '',
  adult: false,
  testDates: {},
  duelNames: ['', ''],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsSet: (_, { payload }: PayloadAction<Settings>) => payload },
});

export const { settingsSet } = settingsSlice.actions;

export const changeSettings =
  (change: Partial<Settings>): Thunk =>
  (dispatch, getState) => {
    const settings = { ...getState().settings, ...change };
    dispatch(settingsSet(settings));
    vault.write(settingsShelf, settings);
  };

/** The chosen state, or the free one while the chosen one is locked. */
export const selectStateCode = ({ settings, unlock }: RootState): StateCode =>
  isLocked(settings.currentState, unlock.entitlement.unlocked) ? FREE_STATE : settings.currentState;
