import { streakOf, verdictOf } from '../rules/solo/results';
import { abandon, answer, complete, moveTo, slotOf, type SoloSession, type Tap } from '../rules/solo/session';
import type { StateCode } from '../rules/bank/states';
import { sessionFor, type SessionRequest } from '../rules/study/request';
import { learnFrom } from '../rules/study/schedule';
import { loadedBank } from '../services/banks';
import { vault } from '../services/storage';
import { slotShelf } from '../services/storage/shelves';
import { uuid } from '../services/uuid';
import type { Cue } from '../theme/cues';
import { playCue } from './cues';
import { saveProgress, selectLearner, selectProgress } from './progress';
import { saveSession, selectActive, sessionKey, type Place } from './sessions';
import type { Thunk } from './store';
import { selectIsLocked } from './unlock';

const STREAK_STEP = 5;

// A state's sessions enter the store only after its bank has loaded.
const bankOf = (session: SoloSession) => loadedBank(session.stateCode)!;

/** Saves what `change` makes of the active session, and returns it. Null if nothing changed. */
const update =
  (place: Place, change: (session: SoloSession) => SoloSession): Thunk<SoloSession | null> =>
  (dispatch, getState) => {
    const before = selectActive(getState(), place);
    const after = before && change(before);
    if (!after || after === before) return null;
    dispatch(saveSession(after));
    return after;
  };

/** As `update`, and progress takes in the new answers in the same write. Kept off the path of a tap. */
const updateAndLearn =
  (place: Place, change: (session: SoloSession) => SoloSession): Thunk<SoloSession | null> =>
  (dispatch, getState) =>
    dispatch(
      update(place, (before) => {
        const known = selectProgress(getState(), place.code);
        const { progress, session } = learnFrom(change(before), bankOf(before), known, Date.now());
        if (progress !== known) dispatch(saveProgress(place.code, progress));
        return session;
      }),
    );

export const catchUpProgress = (place: Place): Thunk<unknown> => updateAndLearn(place, (session) => session);

export const quitSession = (place: Place): Thunk<SoloSession | null> =>
  updateAndLearn(place, (session) => abandon(session, Date.now()));

export const finishSession =
  (place: Place): Thunk =>
  (dispatch) => {
    const session = dispatch(updateAndLearn(place, (active) => complete(active, bankOf(active), Date.now())));
    if (session && verdictOf(session) === 'pass') dispatch(playCue('win'));
  };

export const goToQuestion = (place: Place, position: number): Thunk<unknown> =>
  update(place, (session) => moveTo(session, position));

function cueFor(session: SoloSession): Cue {
  if (session.kind === 'mock') return 'tap';
  const streak = streakOf(session);
  return streak === 0 ? 'wrong' : streak % STREAK_STEP === 0 ? 'streak' : 'right';
}

export const answerQuestion =
  (place: Place, tap: Tap): Thunk =>
  (dispatch) => {
    const session = dispatch(update(place, (active) => answer(active, bankOf(active), tap)));
    if (!session) return;
    // Starting a sound costs a few milliseconds, which the frame that shows the answer should not wait for.
    requestAnimationFrame(() => setTimeout(() => dispatch(playCue(cueFor(session)))));
  };

/** Quits whatever holds the slot and starts afresh. The state must be open. False if there is nothing to ask. */
export const startSession =
  (code: StateCode, request: SessionRequest): Thunk<boolean> =>
  (dispatch, getState) => {
    if (selectIsLocked(getState(), code)) return false;
    const slot = slotOf(request.kind);
    dispatch(catchUpProgress({ code, slot }));
    const learner = selectLearner(getState(), code, Date.now());
    const session = sessionFor(request, uuid(), loadedBank(code)!, learner, Math.random);
    if (!session) return false;
    dispatch(quitSession({ code, slot }));
    dispatch(saveSession(session));
    vault.write(slotShelf(code, slot), sessionKey(session));
    return true;
  };
