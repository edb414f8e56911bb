import { NativeModules } from 'react-native';

/** The address that the app's code came from. A release build carries its own code, and has none. */
export const loadedFrom = (): string => (__DEV__ ? NativeModules.SourceCode.getConstants().scriptURL : '');
