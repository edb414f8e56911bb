import type { Bank } from '../rules/bank/bank';
import { STATE_CODES, type StateCode } from '../rules/bank/states';
import { fitsBank, SLOTS } from '../rules/solo/session';
import { NO_PROGRESS } from '../rules/study/progress';
import { loadBank } from '../services/banks';
import { NOT_OWNED } from '../services/billing/billing';
import { report } from '../services/diagnostics';
import { onVaultEvent, vault } from '../services/storage';
import { onOtherTabWrite } from '../services/storage/otherTabs';
import {
  entitlementShelf,
  installIdShelf,
  progressShelf,
  seatShelf,
  sessionShelf,
  settingsShelf,
  slotShelf,
} from '../services/storage/shelves';
import type { Shelf } from '../services/storage/vault';
import { uuid } from '../services/uuid';
import { deviceChanged } from './device';
import { seatFound } from './liveSeat';
import { progressSet } from './progress';
import { slotSet } from './sessions';
import { DEFAULT_SETTINGS, selectStateCode, settingsSet } from './settings';
import { catchUpProgress } from './solo';
import type { RootState, Thunk } from './store';
import { entitlementSet, verifyEntitlement } from './unlock';

/** A device that refuses to be read still gets a working app, with a notice. */
const read =
  <T>(shelf: Shelf<T>): Thunk<Promise<T | null>> =>
  (dispatch) =>
    vault.read(shelf).catch((error: unknown) => {
      report('storage', error);
      dispatch(deviceChanged({ unreadable: true }));
      return null;
    });

const readAccount = (): Thunk<Promise<void>> => async (dispatch) => {
  const [settings, entitlement, seat] = await Promise.all([
    dispatch(read(settingsShelf)),
    dispatch(read(entitlementShelf)),
    dispatch(read(seatShelf)),
  ]);
  dispatch(seatFound(seat));
  dispatch(settingsSet(settings ?? DEFAULT_SETTINGS));
  dispatch(entitlementSet(entitlement ?? NOT_OWNED));
};

const readState =
  (bank: Bank): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { code } = bank.state;
    const progress = await dispatch(read(progressShelf(code)));
    for (const slot of SLOTS) {
      const key = await dispatch(read(slotShelf(code, slot)));
      const session = key ? await dispatch(read(sessionShelf(key))) : null;
      dispatch(slotSet({ code, slot, session: session && fitsBank(session, bank) ? session : null }));
    }
    dispatch(progressSet({ code, progress: progress ?? NO_PROGRESS }));
  };

export const selectIsOpen = (state: RootState, code: StateCode): boolean => code in state.progress;

const opening = new WeakMap<Bank, Promise<void>>();

/** Loads a state's bank, progress and sessions, once. Rejects if the bank cannot be had. */
export const openState =
  (code: StateCode): Thunk<Promise<void>> =>
  async (dispatch) => {
    const bank = await loadBank(code);
    if (!opening.has(bank)) {
      const catchUp = () => void dispatch(catchUpProgress({ code, slot: 'practice' }));
      opening.set(bank, dispatch(readState(bank)).then(catchUp));
    }
    await opening.get(bank);
  };

export const rereadStorage = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(readAccount());
  for (const code of STATE_CODES) if (selectIsOpen(getState(), code)) await dispatch(readState(await loadBank(code)));
};

export const launch = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  onVaultEvent((event) => {
    if ('error' in event) report('storage', event.error);
    if (event.type === 'newer') dispatch(deviceChanged({ newerData: true }));
    else if (event.type === 'damaged') dispatch(deviceChanged({ damaged: true }));
    else if (getState().device.unsaved !== (event.type === 'failed'))
      dispatch(deviceChanged({ unsaved: event.type === 'failed' }));
  });
  onOtherTabWrite(() => void dispatch(rereadStorage()));

  const [storedId] = await Promise.all([dispatch(read(installIdShelf)), dispatch(readAccount())]);
  const installId = storedId ?? uuid();
  if (!storedId) vault.write(installIdShelf, installId);

  // Home asks again, and says so, if this fails.
  await dispatch(openState(selectStateCode(getState()))).catch((error: unknown) => report('questions', error));
  dispatch(deviceChanged({ launched: true, installId }));
  void dispatch(verifyEntitlement());
};
