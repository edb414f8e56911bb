import * as v from 'valibot';
import { STATE_CODES, type StateCode } from '../../rules/bank/states';
import type { Slot, SoloSession } from '../../rules/solo/session';
import type { Progress } from '../../rules/study/progress';
import { progressCodec } from './progressCodec';
import { sessionCodec } from './sessionCodec';
import type { Shelf } from './vault';

// Every record that the app stores. The format is in docs/architecture/storage.md.

const plainShelf = <T>(key: string, schema: v.GenericSchema<unknown, T>): Shelf<T> => ({
  key,
  codec: { encode: (value) => value, decode: (data) => v.parse(schema, data) },
});

const SettingsSchema = v.object({
  currentState: v.picklist(STATE_CODES),
  sound: v.boolean(),
  haptics: v.boolean(),
  displayName: v.string(),
  adult: v.boolean(),
  testDates: v.record(v.picklist(STATE_CODES), v.nullable(v.pipe(v.string(), v.isoDate()))),
  duelNames: v.strictTuple([v.string(), v.string()]),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const EntitlementSchema = v.object({
  unlocked: v.boolean(),
  productId: v.string(),
  transactionId: v.nullable(v.string()),
  verifiedAt: v.nullable(v.string()),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const settingsShelf = plainShelf('settings', SettingsSchema);
export const entitlementShelf = plainShelf('entitlement', EntitlementSchema);
export const installIdShelf = plainShelf('installId', v.string());
/** The local billing's own record of a test purchase: its transaction id. */
export const testPurchaseShelf = plainShelf('testPurchase', v.string());

export const playerIdShelf = plainShelf('playerId', v.string());

/** The live room that this device is in, and when it last saw the game move on. */
const SeatSchema = v.object({ code: v.string(), seenAt: v.number() });
export type Seat = v.InferOutput<typeof SeatSchema>;
export const seatShelf = plainShelf('seat', SeatSchema);

export const progressShelf = (code: StateCode): Shelf<Progress> => ({ key: `progress:${code}`, codec: progressCodec });

export const sessionShelf = (key: string): Shelf<SoloSession> => ({ key, codec: sessionCodec });

/** Holds the key of the session last started in a slot. */
export const slotShelf = (code: StateCode, slot: Slot): Shelf<string> =>
  plainShelf(`active:${code}:${slot}`, v.pipe(v.string(), v.startsWith('session:')));
