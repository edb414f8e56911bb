import { beforeEach, expect, jest, test } from '@jest/globals';
import { configureStore } from '@reduxjs/toolkit';
import { billing } from '../services/billing';
import { NOT_OWNED } from '../services/billing/billing';
import { report } from '../services/diagnostics';
import { DEFAULT_SETTINGS, selectStateCode, settingsSlice } from './settings';
import { buy, restore, unlockSlice, verifyEntitlement } from './unlock';

jest.mock('../services/billing', () => ({ billing: {} }));
jest.mock('../services/diagnostics');
jest.mock('../services/storage', () => ({ vault: { write: () => undefined } }));

const OWNED = { ...NOT_OWNED, unlocked: true, transactionId: 't1', verifiedAt: '2027-01-06T00:00:00.000Z' };
const fails = () => Promise.reject(new Error('No store'));

function appWith(entitlement) {
  const store = configureStore({
    reducer: { unlock: unlockSlice.reducer, settings: settingsSlice.reducer },
    preloadedState: { unlock: { entitlement, status: 'idle' }, settings: { ...DEFAULT_SETTINGS, currentState: 'NY' } },
  });
  return {
    dispatch: store.dispatch,
    status: () => store.getState().unlock.status,
    state: () => selectStateCode(store.getState()),
  };
}

beforeEach(() => void jest.clearAllMocks());

test('a definite "not owned" at launch locks the app, and the state falls back to California', async () => {
  billing.getEntitlement = async () => NOT_OWNED;
  const app = appWith(OWNED);
  await app.dispatch(verifyEntitlement());
  expect(app.state()).toBe('CA');
});

test.each([
  ['rejects', fails],
  ['throws', () => JSON.parse('')],
])('a billing that %s at launch changes nothing, and is reported', async (_, getEntitlement) => {
  billing.getEntitlement = getEntitlement;
  const app = appWith(OWNED);
  await app.dispatch(verifyEntitlement());
  expect(app.state()).toBe('NY');
  expect(report).toHaveBeenCalledTimes(1);
});

test('a billing that hangs at launch blocks no purchase, and its late answer does not undo one', async () => {
  let answerAtLast;
  billing.getEntitlement = () => new Promise((resolve) => (answerAtLast = resolve));
  billing.buy = async () => ({ outcome: 'success', entitlement: OWNED });
  const app = appWith(NOT_OWNED);
  const check = app.dispatch(verifyEntitlement());
  await app.dispatch(buy());
  answerAtLast(NOT_OWNED);
  await check;
  expect(app.state()).toBe('NY');
});

test('a double tap on Buy asks the store once', async () => {
  billing.buy = jest.fn(async () => ({ outcome: 'cancel' }));
  const app = appWith(NOT_OWNED);
  await Promise.all([app.dispatch(buy()), app.dispatch(buy())]);
  expect(billing.buy).toHaveBeenCalledTimes(1);
  expect([app.status(), app.state()]).toEqual(['cancel', 'CA']);
});

test('a store that fails during Buy or Restore says so, and takes no unlock away', async () => {
  Object.assign(billing, { buy: fails, restore: fails });
  const app = appWith(OWNED);
  await app.dispatch(buy());
  expect(app.status()).toBe('failure');
  await app.dispatch(restore());
  expect([app.status(), app.state()]).toEqual(['restoreFailed', 'NY']);
});
