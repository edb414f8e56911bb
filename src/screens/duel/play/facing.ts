import { StyleSheet } from 'react-native';

export type Side = 'top' | 'bottom';
export const SIDES: readonly Side[] = ['top', 'bottom'];

/** Turns something to face the player on that side. */
export const facing = StyleSheet.create({ top: { transform: [{ rotate: '180deg' }] }, bottom: {} });
