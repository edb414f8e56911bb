// The one part of the live game in the first load: enough for Home to offer Rejoin.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { vault } from '../services/storage';
import { seatShelf, type Seat } from '../services/storage/shelves';
import type { Thunk } from './store';

/** By then a server with the default settings has closed the room. */
const OFFERED_FOR_MS = 30 * 60_000;

export const liveSeatSlice = createSlice({
  name: 'liveSeat',
  initialState: null as string | null,
  reducers: { seatSet: (_, { payload }: PayloadAction<string | null>) => payload },
});

const { seatSet } = liveSeatSlice.actions;

export const seatFound = (seat: Seat | null): PayloadAction<string | null> =>
  seatSet(seat && Date.now() - seat.seenAt < OFFERED_FOR_MS ? seat.code : null);

/** Remembers the code of the room that this device is in, or forgets it. */
export const keepSeat =
  (code: string | null): Thunk =>
  (dispatch) => {
    dispatch(seatSet(code));
    vault.write(seatShelf, code === null ? null : { code, seenAt: Date.now() });
  };
