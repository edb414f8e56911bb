import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StateCode } from '../rules/bank/states';
import { slotOf, type Slot, type SoloSession } from '../rules/solo/session';
import { vault } from '../services/storage';
import { sessionKey } from '../services/storage/sessionCodec';
import { sessionShelf } from '../services/storage/shelves';
import type { RootState, Thunk } from './store';

export { sessionKey };

export interface Place {
  code: StateCode;
  slot: Slot;
}

export const placeOf = (session: SoloSession): Place => ({ code: session.stateCode, slot: slotOf(session.kind) });

/** The session last started in each slot. It stays after it ends, until the next one takes its place. */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {} as Record<string, SoloSession | null>,
  reducers: {
    slotSet(state, { payload }: PayloadAction<Place & { session: SoloSession | null }>) {
      // Frozen at the top, it is spared Immer's walk through every answer on each tap.
      state[`${payload.code}:${payload.slot}`] = Object.freeze(payload.session);
    },
  },
});

export const { slotSet } = sessionsSlice.actions;

export const selectSession = (state: RootState, { code, slot }: Place): SoloSession | null =>
  state.sessions[`${code}:${slot}`] ?? null;

export function selectActive(state: RootState, place: Place): SoloSession | null {
  const session = selectSession(state, place);
  return session?.status === 'active' ? session : null;
}

export const saveSession =
  (session: SoloSession): Thunk =>
  (dispatch) => {
    // A session quit before its first answer leaves no record.
    const kept = session.items.length ? session : null;
    dispatch(slotSet({ ...placeOf(session), session: kept }));
    vault.write(sessionShelf(sessionKey(session)), kept);
  };

export const selectEnded = (state: RootState, key: string): SoloSession | undefined =>
  Object.values(state.sessions).find((s): s is SoloSession => !!s && s.status !== 'active' && sessionKey(s) === key);
