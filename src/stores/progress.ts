import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StateCode } from '../rules/bank/states';
import { NO_PROGRESS, toggleSaved, type Learner, type Progress } from '../rules/study/progress';
import { vault } from '../services/storage';
import { progressShelf } from '../services/storage/shelves';
import type { RootState, Thunk } from './store';

export const progressSlice = createSlice({
  name: 'progress',
  initialState: {} as Partial<Record<StateCode, Progress>>,
  reducers: {
    progressSet(state, { payload }: PayloadAction<{ code: StateCode; progress: Progress }>) {
      // Frozen at the top, it is spared Immer's walk through every card.
      state[payload.code] = Object.freeze(payload.progress);
    },
  },
});

export const { progressSet } = progressSlice.actions;

export const selectProgress = (state: RootState, code: StateCode): Progress => state.progress[code] ?? NO_PROGRESS;

export const selectLearner = (state: RootState, code: StateCode, now: number): Learner => ({
  cards: selectProgress(state, code).cards,
  adult: state.settings.adult,
  testDate: state.settings.testDates[code] ?? null,
  now,
});

export const saveProgress =
  (code: StateCode, progress: Progress): Thunk =>
  (dispatch) => {
    dispatch(progressSet({ code, progress }));
    vault.write(progressShelf(code), progress);
  };

export const toggleSavedQuestion =
  (code: StateCode, questionId: string): Thunk =>
  (dispatch, getState) =>
    dispatch(saveProgress(code, toggleSaved(selectProgress(getState(), code), questionId)));
