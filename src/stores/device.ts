import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DeviceState {
  launched: boolean;
  installId: string;
  /** Some change is not on the device yet, and is being retried. */
  unsaved: boolean;
  unreadable: boolean;
  damaged: boolean;
  newerData: boolean;
  nearlyFull: boolean;
}

const initialState: DeviceState = {
  launched: false,
  installId: '',
  unsaved: false,
  unreadable: false,
  damaged: false,
  newerData: false,
  nearlyFull: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => void Object.assign(state, payload),
  },
});

export const { deviceChanged } = deviceSlice.actions;
