import { STATE_CODES } from '../rules/bank/states';
import { answeredCount, SLOTS, type SoloSession } from '../rules/solo/session';
import { report } from '../services/diagnostics';
import { vault } from '../services/storage';
import { SESSION_PREFIX, sessionKey } from '../services/storage/sessionCodec';
import { progressShelf, sessionShelf, slotShelf } from '../services/storage/shelves';
import { deviceChanged } from './device';
import { rereadStorage } from './launch';
import type { Thunk } from './store';

/** Browsers refuse at about 5.2 million characters, and Android at 6 MB. */
const NEARLY_FULL = 4_200_000;

const slotShelves = () => STATE_CODES.flatMap((code) => SLOTS.map((slot) => slotShelf(code, slot)));

/** The keys of past sessions, newest first. A session that can still be resumed is not past. */
export async function pastSessionKeys(): Promise<string[]> {
  const inSlots = (await vault.readAll(slotShelves())).filter((key) => key !== null);
  const sessions = await vault.readAll(inSlots.map(sessionShelf));
  const resumable = new Set(inSlots.filter((_, index) => sessions[index]?.status === 'active'));
  return (await vault.keys(SESSION_PREFIX))
    .filter((key) => !resumable.has(key))
    .sort()
    .reverse();
}

export async function readPastSessions(keys: readonly string[]): Promise<SoloSession[]> {
  const sessions = await vault.readAll(keys.filter((key) => key.startsWith(SESSION_PREFIX)).map(sessionShelf));
  return sessions.filter((s): s is SoloSession => s !== null && (s.status === 'completed' || answeredCount(s) > 0));
}

export const measureStorage = (): Thunk<Promise<void>> => async (dispatch) => {
  try {
    dispatch(deviceChanged({ nearlyFull: (await vault.charactersUsed()) > NEARLY_FULL }));
  } catch (error) {
    report('storage', error);
  }
};

const removeSessions =
  (keys: readonly string[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const key of keys) vault.write(sessionShelf(key), null);
    await vault.flush();
    if (getState().device.nearlyFull) await dispatch(measureStorage());
  };

export const deleteSession = (session: SoloSession): Thunk<Promise<void>> => removeSessions([sessionKey(session)]);

export const clearHistory = (): Thunk<Promise<void>> => async (dispatch) =>
  dispatch(removeSessions(await pastSessionKeys()));

/** Removes every session and all that was learned. The unlock and the settings stay. */
export const resetProgress = (): Thunk<Promise<void>> => async (dispatch) => {
  const keys = await vault.keys(SESSION_PREFIX);
  for (const shelf of slotShelves()) vault.write(shelf, null);
  for (const code of STATE_CODES) vault.write(progressShelf(code), null);
  await dispatch(removeSessions(keys));
  await dispatch(rereadStorage());
};
