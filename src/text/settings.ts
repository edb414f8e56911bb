import type { TestOutcome } from '../services/billing/localBilling';
import type { PurchaseStatus } from '../stores/unlock';

export const settings = {
  title: 'Settings',
  sound: 'Sound',
  haptics: 'Haptics',
  name: 'Default display name',
  nameHint: 'Used in live games. It leaves this device only when you join one.',
  nameTooLong: 'Use 16 characters or fewer.',
  unlock: 'Unlock everything',
  unlocked: 'Everything is unlocked',
  about: 'About',
  reset: 'Reset progress',
  resetTitle: 'Reset all progress?',
  resetBody: 'History, saved questions and all you’ve learned go, in every state. Your unlock and settings stay.',
  resetAction: 'Reset',
  resetDone: 'Progress was reset.',
  resetFailed: 'Progress couldn’t be reset. Try again.',
};

export const about = {
  title: 'About',
  notAffiliated:
    'Driving Permit Quiz is not affiliated with any DMV or other government agency. It is a study aid: your state’s handbook and law have the last word.',
  sources: 'Sources',
  checked: (date: string) => `Checked ${date}`,
  dateFormat: 'MMMM D, YYYY',
  method:
    'The questions are our own, written from the facts in these handbooks. AI models wrote them and answered each one blind as a check. No expert or agency has reviewed them. If one looks wrong, tap its flag.',
  privacy: 'Privacy',
  privacyBody:
    'No account, ads or tracking. Your progress stays on this device. A live game sends only your display name, an anonymous id and your answers to the game’s server.',
  diagnostics: 'Share diagnostics',
  credits: 'Credits',
  creditLines: [
    'Fluent Emoji, Copyright (c) Microsoft Corporation, MIT License.',
    'Ionicons, Copyright (c) Ionic, MIT License.',
    'Some sign symbols: Mapillary traffic sign icons, Copyright (c) Mapillary, MIT License. Sign designs follow the public-domain US Manual on Uniform Traffic Control Devices.',
    'Inter, Copyright (c) The Inter Project Authors, and Overpass, Copyright (c) The Overpass Project Authors, SIL Open Font License 1.1.',
  ],
  mitTitle: 'MIT License',
};

const statuses: Record<Exclude<PurchaseStatus, 'idle'>, string> = {
  buying: 'Contacting the store…',
  pending: 'Your purchase is pending. You can leave this screen; it unlocks once it’s approved.',
  restoring: 'Looking for your purchase…',
  success: 'Unlocked. Enjoy!',
  cancel: 'Purchase cancelled. You weren’t charged.',
  failure: 'The purchase failed, and the app is still locked. Try again.',
  unavailable: 'Purchases are unavailable in this build.',
  nothingToRestore: 'No earlier purchase was found.',
  restoreFailed: 'The store couldn’t be reached. Try again.',
};

const outcomes: Record<TestOutcome, string> = {
  success: 'Success',
  cancel: 'Cancel',
  failure: 'Failure',
  pending: 'Pending',
};

export const unlock = {
  title: 'Unlock',
  heading: 'One purchase. Everything, for good.',
  terms: 'No subscription and no ads. California practice is always free.',
  states: 'All four states',
  statesDetail: 'New York, Texas and Florida join California',
  duelDetail: 'The split-screen duel for a teen and a parent',
  hostDetail: 'Host the live knockout game for up to 10',
  buy: (price: string | null) => (price ? `Buy for ${price}` : 'Buy'),
  restore: 'Restore',
  statuses,
  test: 'This is a test purchase. It charges nothing.',
  outcome: 'Test outcome',
  outcomes,
  approve: 'Approve it',
  decline: 'Decline it',
};
