import { STATES, type StateCode } from './bank/states';

/** Anything that can be locked: a state's questions, the duel, or hosting a live game. Joining one never is. */
export type Feature = StateCode | 'duel' | 'host';

export const FREE_STATE: StateCode = 'CA';

export const isLocked = (feature: Feature, unlocked: boolean): boolean =>
  !unlocked && (feature === 'duel' || feature === 'host' || !STATES[feature].free);
